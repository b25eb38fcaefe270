import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { climbM, elevationProfile } from './elevation.ts';
import { through } from './testing/lines.ts';

test('climb is unknown, not 0, without heights', () => {
  expect([null, [], [null, 12, null]].map(climbM)).toEqual([null, null, null]);
  expect(climbM([12, 12])).toBe(0);
});

test('each hill counts from foot to top, past missing heights and small dips', () => {
  expect(climbM([null, 203, 206, null, 215, 213, 230, 200, 210])).toBe(37);
});

test('a slope counts whole, however small its steps', () => {
  expect(climbM(Array.from({ length: 501 }, (_, i) => i / 10))).toBe(50);
});

test('noise on the flat is no climb', () => {
  const noise = fc.double({ min: -1.9, max: 1.9, noNaN: true });
  fc.assert(
    fc.property(
      fc.array(noise, { minLength: 2 }),
      heights => climbM(heights) === 0,
    ),
  );
});

test('the profile is evenly spaced and bridges unknown heights', () => {
  const line = through([0, 0], [100, 0], [200, 0], [400, 0]);
  const profile = elevationProfile(line, [null, 10, null, 40], 5);
  expect(profile.map(point => Math.round(point.atM))).toEqual([
    0, 100, 200, 300, 400,
  ]);
  expect(profile.map(point => Math.round(point.elevationM))).toEqual([
    10, 10, 20, 30, 40,
  ]);
  expect(elevationProfile(line, null)).toBeNull();
});
