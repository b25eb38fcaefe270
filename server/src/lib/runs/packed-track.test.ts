import { measureTrack } from '@route-crew/core/run/measure-track';
import { CITY, runAlong, straight } from '@route-crew/core/run/testing/runs';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { packTrack, unpackTrack } from './packed-track.ts';

test('any accepted track comes back unchanged', () => {
  const number = (min, max) => fc.double({ min, max, noNaN: true });
  const fix = fc.record({
    lat: number(-90, 90),
    lng: number(-180, 180),
    t: number(0, 4e12),
    accuracy: fc.option(number(0, 30)),
    hr: fc.option(number(0, 300)),
    resumed: fc.boolean(),
  });
  fc.assert(
    fc.property(fc.array(fix), fixes => {
      const { track } = measureTrack(fixes.sort((a, b) => a.t - b.t));
      expect(unpackTrack(packTrack(track))).toEqual(track);
    }),
  );
});

test('a point takes under 10 bytes', () => {
  const { track } = measureTrack(
    runAlong(straight(5000), {
      noise: { ...CITY, seed: 1 },
      hr: 150,
      accuracy: 15,
    }),
  );
  expect(packTrack(track).length / track.length).toBeLessThan(10);
});
