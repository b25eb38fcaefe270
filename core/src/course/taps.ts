import { distanceM } from '../geo/distance.ts';
import { toPoint, type LatLng } from '../geo/point.ts';
import type { Tap } from './course.ts';

/** A tap snaps to a path this near. */
const SNAP_M = 50;
/** Bounds the work for taps that lie nowhere near the line. */
const MOST_COMPARISONS = 1_000_000;

/** Gives each bare `[lat, lng]` tap its point: the line's next pass by it. */
export function placeTaps(
  polyline: readonly LatLng[],
  taps: readonly (Tap | LatLng)[],
): Tap[] {
  const reach = Math.ceil(MOST_COMPARISONS / taps.length);
  let index = 0;
  return taps.map((tap, i) => {
    if (!Array.isArray(tap)) index = Math.max(index, tap.index);
    else if (i === 0) index = 0;
    else if (i === taps.length - 1) index = polyline.length - 1;
    else index = nextPass(polyline, tap, index, reach);
    return { ...(Array.isArray(tap) ? toPoint(tap) : tap), index };
  });
}

function nextPass(
  polyline: readonly LatLng[],
  tap: LatLng,
  from: number,
  reach: number,
) {
  const end = Math.min(polyline.length, from + reach);
  let nearest = from;
  let nearestM = Infinity;
  for (let i = from; i < end; i++) {
    const awayM = distanceM(tap, polyline[i]!);
    if (awayM < nearestM) [nearest, nearestM] = [i, awayM];
    else if (nearestM <= SNAP_M && awayM > nearestM + SNAP_M) break;
  }
  return nearest;
}
