import Flatbush from 'flatbush';
import { scaleAt } from '../geo/distance.ts';
import { measureLine, type MeasuredLine } from '../geo/line.ts';
import { wrapDegrees, type LatLng, type Point } from '../geo/point.ts';

/** A spot this near the line is on the way. */
export const ALONG_M = 60;

/** Points closer together than this add nothing to a kilometre mark. */
const STEP_M = 10;
/** Bounds the work for a course that winds round the same spots for hours. */
const MOST_STEPS = 5000;
const MOST_MARKS = 20;

interface Approach {
  atM: number;
  awayM: number;
}

/**
 * The spots that a line passes, in the order met. `marksM` has the distance
 * from the start at each pass: two on an out-and-back course.
 */
export function spotsAlong<Spot extends Point>(
  polyline: readonly LatLng[],
  spots: readonly Spot[],
): (Spot & { marksM: number[] })[] {
  if (spots.length === 0) return [];
  const line = measureLine(polyline);
  const index = new Flatbush(spots.length);
  for (const { lat, lng } of spots) index.add(lng, lat, lng, lat);
  index.finish();

  const passes = spots.map((): (Approach & { lastSeenM: number })[] => []);
  const stepM = Math.max(STEP_M, line.lengthM / MOST_STEPS);
  for (let from = 0, to = 1; to < polyline.length; to++) {
    const spanM = line.alongM[to]! - line.alongM[from]!;
    if (spanM < stepM && to < polyline.length - 1) continue;
    const [a, b] = [polyline[from]!, polyline[to]!];
    const { mPerLat, mPerLng } = scaleAt(a[0]);
    for (const found of index.search(
      Math.min(a[1], b[1]) - ALONG_M / mPerLng,
      Math.min(a[0], b[0]) - ALONG_M / mPerLat,
      Math.max(a[1], b[1]) + ALONG_M / mPerLng,
      Math.max(a[0], b[0]) + ALONG_M / mPerLat,
    )) {
      const near = approach(line, from, to, spots[found]!);
      if (near.awayM > ALONG_M) continue;
      const pass = passes[found]!.at(-1);
      if (!pass || near.atM - pass.lastSeenM > 2 * ALONG_M)
        passes[found]!.push({ ...near, lastSeenM: near.atM });
      else {
        if (near.awayM < pass.awayM) Object.assign(pass, near);
        pass.lastSeenM = near.atM;
      }
    }
    from = to;
  }
  return spots
    .map((spot, i) => ({
      ...spot,
      marksM: passes[i]!.slice(0, MOST_MARKS).map(({ atM }) => Math.round(atM)),
    }))
    .filter(({ marksM }) => marksM.length > 0)
    .sort((a, b) => a.marksM[0]! - b.marksM[0]!);
}

/** How far a point lies from the nearest part of a line. */
export function distanceFromLineM(line: MeasuredLine, point: Point): number {
  let nearestM = Infinity;
  for (let to = 1; to < line.points.length; to++)
    nearestM = Math.min(nearestM, approach(line, to - 1, to, point).awayM);
  return nearestM;
}

function approach(
  { points, alongM }: MeasuredLine,
  from: number,
  to: number,
  { lat, lng }: Point,
): Approach {
  const { mPerLat, mPerLng } = scaleAt(lat);
  const [a, b] = [points[from]!, points[to]!];
  const x = wrapDegrees(lng - a[1]) * mPerLng;
  const y = (lat - a[0]) * mPerLat;
  const dx = wrapDegrees(b[1] - a[1]) * mPerLng;
  const dy = (b[0] - a[0]) * mPerLat;
  const fraction = Math.max(
    0,
    Math.min(1, (x * dx + y * dy) / (dx * dx + dy * dy || 1)),
  );
  return {
    atM: alongM[from]! + fraction * (alongM[to]! - alongM[from]!),
    awayM: Math.sqrt((x - fraction * dx) ** 2 + (y - fraction * dy) ** 2),
  };
}
