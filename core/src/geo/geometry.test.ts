import * as turf from '@turf/turf';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { boundsAround, boundsOf, contains } from './bounds.ts';
import { bearingDeg, distanceM, offsetBy } from './distance.ts';
import { lengthM, measureLine, pointAt, sliceLine } from './line.ts';
import { wrapDegrees } from './point.ts';
import { simplify } from './simplify.ts';

const between = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map(n => n / 1000);
const place = fc.tuple(between(-75, 75), between(-180, 180));
const step = fc.tuple(between(-300, 300), between(-300, 300));
const walk = fc
  .tuple(place, fc.array(step, { minLength: 1, maxLength: 30 }))
  .map(([start, steps]) =>
    steps.reduce(
      (line, [east, north]) => [...line, offsetBy(line.at(-1), east, north)],
      [start],
    ),
  );
const lngLat = ([lat, lng]) => [lng, lat];

describe('distance and bearing', () => {
  it("stays within 0.6% of Turf's sphere, near and far", () => {
    fc.assert(
      fc.property(place, place, step, (a, far, [east, north]) => {
        for (const b of [far, offsetBy(a, east, north)]) {
          const expected = turf.distance(lngLat(a), lngLat(b), {
            units: 'meters',
          });
          expect(Math.abs(distanceM(a, b) - expected)).toBeLessThanOrEqual(
            expected * 0.006 + 1e-6,
          );
        }
      }),
    );
  });

  it("stays within 0.3° of Turf's bearing", () => {
    fc.assert(
      fc.property(place, step, (a, [east, north]) => {
        fc.pre(Math.hypot(east, north) > 1);
        const b = offsetBy(a, east, north);
        expect(
          Math.abs(
            wrapDegrees(bearingDeg(a, b) - turf.bearing(lngLat(a), lngLat(b))),
          ),
        ).toBeLessThan(0.3);
      }),
    );
  });

  it('crosses the antimeridian the short way', () => {
    expect(distanceM([0, 179.9995], [0, -179.9995])).toBeCloseTo(111.3, 1);
  });
});

describe('lines', () => {
  it('slices exactly the length asked for', () => {
    fc.assert(
      fc.property(walk, between(0, 1), between(0, 1), (points, a, b) => {
        const line = measureLine(points);
        const [fromM, toM] = [
          Math.min(a, b) * line.lengthM,
          Math.max(a, b) * line.lengthM,
        ];
        expect(lengthM(sliceLine(line, fromM, toM))).toBeCloseTo(
          toM - fromM,
          1,
        );
      }),
    );
  });

  it('holds to the ends and copes with repeated points', () => {
    const line = measureLine([
      [1, 1],
      [1, 1],
      [1.001, 1],
      [1.001, 1],
    ]);
    expect(pointAt(line, -5)).toEqual([1, 1]);
    expect(pointAt(line, 1e6)).toEqual([1.001, 1]);
    expect(lengthM([])).toBe(0);
  });

  it('simplifies a straight to its ends and keeps a turnaround', () => {
    const at = eastM => offsetBy([37.5, 127], eastM, 0);
    expect(simplify([0, 50, 100, 150].map(at), 1)).toEqual([0, 150].map(at));
    expect(simplify([0, 50, 100, 50, 0].map(at), 1)).toEqual(
      [0, 100, 0].map(at),
    );
    expect(simplify([], 1)).toEqual([]);
  });
});

describe('bounds', () => {
  it('holds every point that it was made from', () => {
    fc.assert(
      fc.property(walk, points =>
        points.every(point => contains(boundsOf(points), point)),
      ),
    );
  });

  it('holds a circle and nothing much beyond', () => {
    const box = boundsAround([37.5, 127], 100);
    expect(contains(box, offsetBy([37.5, 127], 99, -99))).toBe(true);
    expect(contains(box, offsetBy([37.5, 127], 101, 0))).toBe(false);
  });
});
