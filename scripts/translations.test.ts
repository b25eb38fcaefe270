import { globSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from 'vitest';

const app = join(import.meta.dirname, '../app');
const read = pattern =>
  globSync(pattern, {
    cwd: app,
    exclude: ['**/*.test.*', '**/testing/**'],
  }).map(file => readFileSync(join(app, file), 'utf8'));

const korean = JSON.parse(read('assets/locales/ko.json')[0]);
const used = new Set(
  read('src/**/*.{ts,tsx}').flatMap(source =>
    [...source.matchAll(/\bt\(\s*(['"])((?:\\.|(?!\1).)+)\1/g)].map(
      ([, , text]) => text.replace(/\\(['"])/g, '$1'),
    ),
  ),
);
const placeholders = text => new Set(text.match(/{{\w+/g));

it('has Korean for every text on screen', () => {
  expect([...used].filter(text => !korean[text])).toEqual([]);
});

it('fills the same blanks in both languages', () => {
  for (const text of used)
    expect(placeholders(korean[text] ?? text), text).toEqual(
      placeholders(text),
    );
});
