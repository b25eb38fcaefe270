import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceM } from '../geo/distance.ts';
import { lengthM } from '../geo/line.ts';
import { toLatLng, toPoint } from '../geo/point.ts';
import { checkFrontDoor, trimFrontDoor } from './front-door.ts';
import { at, through } from './testing/lines.ts';
import { trimCourse } from './trim.ts';

const polyline = through([0, 0], [100, 0], [500, 0], [500, 500], [500, 1000]);
const course = {
  polyline,
  elevations: [0, 10, 50, null, 150],
  taps: [0, 1, 2, 4].map(index => ({
    ...toPoint(polyline[index]),
    index,
    ...(index === 4 && { straight: true }),
  })),
  spots: [
    { ...toPoint(at(20, 10)), name: 'door' },
    { ...toPoint(at(510, 200)), name: 'fountain' },
  ],
};

test('line, heights, taps and spots are trimmed together', () => {
  const trimmed = trimCourse(course, { fromM: 300, toM: 1200 });
  expect(lengthM(trimmed.polyline)).toBeCloseTo(900, 1);
  expect(trimmed.elevations).toEqual([30, 50, null, 150]);
  expect(trimmed.taps.map(tap => [tap.index, tap.straight])).toEqual([
    [0, undefined],
    [1, undefined],
    [3, true],
  ]);
  expect(trimmed.spots.map(spot => spot.name)).toEqual(['fountain']);
});

test('any trim keeps a height for each point and each tap on its point', () => {
  const anywhere = fc.oneof(
    fc.integer({ min: -50, max: 1600 }),
    fc.constant(lengthM(polyline.slice(0, 3))),
  );
  fc.assert(
    fc.property(anywhere, anywhere, (fromM, toM) => {
      const trimmed = trimCourse(course, { fromM, toM });
      expect(trimmed.elevations).toHaveLength(trimmed.polyline.length);
      for (const tap of trimmed.taps)
        expect(trimmed.polyline[tap.index]).toEqual(toLatLng(tap));
    }),
  );
});

describe('the front door', () => {
  test('is safe with no home area, or with both ends away from it', () => {
    expect(checkFrontDoor(polyline, null)).toBeNull();
    expect(checkFrontDoor(polyline, toPoint(at(500, 0)))).toBeNull();
  });

  test('only the end that is near is cut', () => {
    expect(checkFrontDoor(polyline, toPoint(at(500, 1190)))).toMatchObject({
      startsNear: false,
      endsNear: true,
      trim: { fromM: 0 },
    });
  });

  test('no trim is proposed for a course that never leaves home', () => {
    const block = through([0, 0], [100, 0], [100, 100], [0, 0]);
    expect(checkFrontDoor(block, toPoint(at(0, 0))).trim).toBeNull();
  });

  test('the proposed trim leaves no end, tap or spot near home', () => {
    const metres = fc.integer({ min: -130, max: 130 });
    fc.assert(
      fc.property(metres, metres, (eastM, northM) => {
        const home = at(eastM, northM);
        const trimmed = trimFrontDoor(course, toPoint(home));
        expect(checkFrontDoor(trimmed.polyline, toPoint(home))).toBeNull();
        for (const place of [...trimmed.taps, ...trimmed.spots])
          expect(distanceM(home, toLatLng(place))).toBeGreaterThan(200);
      }),
    );
  });
});
