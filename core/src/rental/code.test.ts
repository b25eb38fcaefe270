import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { groupCode, typedCodeSchema } from './code.ts';

test.each(['004217', ' 004 217 ', '004-217', '00–42–17', '００４２１７'])(
  'reads %j',
  typed => {
    expect(typedCodeSchema.parse(typed)).toBe('004217');
  },
);

test.each(['', '4217', '0042170', '00421a', '004.217', 4217])(
  'refuses %j',
  typed => {
    expect(typedCodeSchema.safeParse(typed).success).toBe(false);
  },
);

test('reads back any code as the card shows it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[0-9]{6}$/), code => {
      expect(typedCodeSchema.parse(groupCode(code))).toBe(code);
    }),
  );
});
