import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { typedNumber } from './typed-number.ts';

it('reads a decimal comma as a point', () => {
  fc.assert(
    fc.property(fc.nat(99_999), hundredths => {
      const text = (hundredths / 100).toFixed(2);
      expect(typedNumber(` ${text.replace('.', ',')} `)).toBe(Number(text));
    }),
  );
});

it('reads full-width digits, and takes an empty field for no value', () => {
  expect(typedNumber('７２．５')).toBe(72.5);
  expect(typedNumber(' ')).toBeUndefined();
});

it.each(['1e2', '0x40', '70kg', '1,234.5', '7 0', '-3', '.'])(
  'refuses %j',
  text => {
    expect(typedNumber(text)).toBeNaN();
  },
);
