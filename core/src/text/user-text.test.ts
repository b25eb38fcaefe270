import { expect, it } from 'vitest';
import { userText } from './user-text.ts';

it('trims and composes before measuring', () => {
  expect(userText(2, 2).parse(` ${'한강'.normalize('NFD')} `)).toBe('한강');
});

it('keeps emoji, markup and line breaks as text', () => {
  expect(userText(1, 50).parse('<b>🏃</b>\n&')).toBe('<b>🏃</b>\n&');
});

it.each(['a\0b', 'a\x1bb', 'a\ud800b', '   '])('refuses %j', text => {
  expect(userText(1, 50).safeParse(text).success).toBe(false);
});
