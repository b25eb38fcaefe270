import { distanceM, offsetBy } from '@route-crew/core/geo/distance';
import { contains } from '@route-crew/core/geo/bounds';
import * as fc from 'fast-check';
import { arrowsAlong, pressedLine } from './along-line';
import {
  fitLook,
  metresPerPixel,
  projector,
  visibleBounds,
} from './projection';

const size = { width: 390, height: 400 };
const seoul = [37.53, 126.92];
const look = { centre: seoul, zoom: 15 };
const degrees = limit => fc.double({ min: -limit, max: limit, noNaN: true });

test('a pixel turned into a point comes back to itself', () => {
  fc.assert(
    fc.property(
      degrees(75),
      degrees(180),
      fc.integer({ min: 5, max: 19 }),
      fc.nat(390),
      fc.nat(400),
      (lat, lng, zoom, x, y) => {
        const { toPixel, toLatLng } = projector(
          { centre: [lat, lng], zoom },
          size,
        );
        const [backX, backY] = toPixel(toLatLng([x, y]));
        expect(Math.hypot(backX - x, backY - y)).toBeLessThan(0.01);
      },
    ),
    { seed: 1 },
  );
});

test('a pixel is as long on the ground as the scale says', () => {
  const { toLatLng } = projector(look, size);
  const groundM = distanceM(toLatLng([0, 200]), toLatLng([100, 200]));
  expect(groundM / 100 / metresPerPixel(look)).toBeCloseTo(1, 2);
});

test.each([
  ['a park', { west: 126.91, south: 37.52, east: 126.94, north: 37.53 }],
  ['one point', { west: 12, south: 57, east: 12, north: 57 }],
  [
    'the antimeridian',
    { west: 179.99, south: -16.8, east: -179.98, north: -16.79 },
  ],
])('a look fitted to %s shows all of it from close by', (_, bounds) => {
  const fitted = fitLook(bounds, size);
  const seen = visibleBounds(fitted, size);
  expect(contains(seen, [bounds.south, bounds.west])).toBe(true);
  expect(contains(seen, [bounds.north, bounds.east])).toBe(true);
  expect(fitted.zoom).toBeGreaterThan(12);
  expect(fitted.zoom).toBeLessThan(17);
});

test('a map wider than the world sees every longitude', () => {
  expect(
    visibleBounds({ centre: seoul, zoom: 1 }, { width: 1400, height: 900 }),
  ).toMatchObject({ west: -180, east: 180 });
});

const eastward = (northM, reachM = 200) => ({
  points: [offsetBy(seoul, -reachM, northM), offsetBy(seoul, reachM, northM)],
});

test('a press finds the nearer of two lines, and none beyond a finger', () => {
  const lines = [eastward(25), eastward(-10)];
  const hit = pressedLine(lines, seoul, look, size);
  expect(hit.line).toBe(lines[1]);
  expect(distanceM(hit.at, offsetBy(seoul, 0, -10))).toBeLessThan(0.1);
  expect(pressedLine([eastward(60)], seoul, look, size)).toBeNull();
});

test('arrows point the way of the line, and only where it is in view', () => {
  const arrows = arrowsAlong(eastward(0, 50_000).points, look, size);
  expect(arrows.length).toBeGreaterThanOrEqual(5);
  expect(arrows.length).toBeLessThanOrEqual(6);
  for (const { bearingDeg } of arrows) expect(bearingDeg).toBeCloseTo(90);
});
