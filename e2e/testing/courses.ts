import { offsetBy } from '@route-crew/core/geo/distance';
import { measureLine, pointAt } from '@route-crew/core/geo/line';
import { toLatLng, toPoint } from '@route-crew/core/geo/point';
import { CITY, expect } from './fixtures.ts';

/** The place so many metres east and north of `CITY`. */
export const place = (eastM, northM) =>
  toPoint(offsetBy(toLatLng(CITY), eastM, northM));

/** A square loop that goes east from `start` and turns left three times. */
export const squareFrom = (start, lengthM) =>
  [
    [0, 0],
    [1, 0],
    [1, 1],
    [0, 1],
    [0, 0],
  ].map(([east, north]) =>
    offsetBy(toLatLng(start), (east * lengthM) / 4, (north * lengthM) / 4),
  );

/** A public square of just over 2 km that starts well away from the author's home. */
export const addCourse = (
  author,
  { start = place(400, 0), lengthM = 2005, ...fields } = {},
) =>
  author.call('POST', '/courses', {
    title: 'Canal loop',
    visibility: 'public',
    source: 'drawn',
    surface: 'paved',
    polyline: squareFrom(start, lengthM),
    ...fields,
  });

/** Uploads a run along the whole of a course, at 3 m/s. */
export function runCourse(runner, course) {
  const line = measureLine(course.polyline);
  const seconds = Math.ceil(line.lengthM / 3);
  const start = Date.now() - (seconds + 60) * 1000;
  return runner.call('POST', '/runs', {
    courseId: course.id,
    source: 'phone',
    startedAt: new Date(start).toISOString(),
    endedAt: new Date(start + seconds * 1000).toISOString(),
    track: Array.from({ length: seconds + 1 }, (_, s) => ({
      ...toPoint(pointAt(line, 3 * s)),
      t: start + s * 1000,
    })),
  });
}

/** A map's canvas, once MapLibre has taken over from the plain picture. */
export async function drawnMap(page, name) {
  const map = page.getByRole('region', { name }).and(page.locator('canvas'));
  await expect(map).toBeVisible();
  return map;
}

/** How many pixels lie between the middles of two things on the screen. */
export async function pixelsApart(one, other) {
  const [a, b] = [await one.boundingBox(), await other.boundingBox()];
  return Math.hypot(
    a.x + a.width / 2 - b.x - b.width / 2,
    a.y + a.height / 2 - b.y - b.height / 2,
  );
}
