import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDuration } from '../text/units.ts';
import { typedPaceSPerKm, typedTimeOfDay } from './typed-times.ts';

test.each([
  ['19:30', '19:30'],
  ['1930', '19:30'],
  ['730', '07:30'],
  [' 7.05 ', '07:05'],
  ['19', '19:00'],
  ['０７：００', '07:00'],
  ['24:00', undefined],
  ['7:60', undefined],
  ['7:5', undefined],
  ['', undefined],
  ['7pm', undefined],
])('reads the time %j as %j', (text, time) => {
  expect(typedTimeOfDay(text)).toBe(time);
});

test('a pace reads back as it is shown, with or without its colon', () => {
  fc.assert(
    fc.property(fc.integer({ min: 120, max: 1200 }), paceS => {
      const shown = formatDuration(paceS);
      expect(typedPaceSPerKm(shown, 'km')).toBe(paceS);
      expect(typedPaceSPerKm(shown.replace(':', ''), 'km')).toBe(paceS);
    }),
  );
});

test('a pace is in the user’s units, and may be left out', () => {
  expect(typedPaceSPerKm('8:03', 'mi')).toBe(300);
  expect(typedPaceSPerKm(' ', 'km')).toBeUndefined();
  expect(typedPaceSPerKm('5.5', 'km')).toBeNaN();
});
