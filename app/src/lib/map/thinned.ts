import type { LatLng } from '@route-crew/core/geo/point';
import { simplify } from '@route-crew/core/geo/simplify';

const DRAWN_WHOLE_POINTS = 2000;
const UNSEEN_M = 1;

const known = new WeakMap<readonly LatLng[], readonly LatLng[]>();

/** A long line without the points that no zoom would show. The same line gives the same array. */
export function thinned(points: readonly LatLng[]): readonly LatLng[] {
  if (points.length <= DRAWN_WHOLE_POINTS) return points;
  if (!known.has(points)) known.set(points, simplify(points, UNSEEN_M));
  return known.get(points)!;
}
