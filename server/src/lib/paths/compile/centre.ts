import { distanceM } from '@route-crew/core/geo/distance';
import type { LatLng } from '@route-crew/core/geo/point';
import { coordAt, type Chains, type Pieces } from '../network.ts';

/** About 2 km: a neighbourhood. */
const CELL_UNITS = 200_000;
const CELL_COLUMNS = 2 ** 16;

/** A junction in the middle of the largest piece's busiest neighbourhood. */
export function findCentre(chains: Chains, pieces: Pieces): LatLng {
  const largest = pieces.lengthM.indexOf(
    pieces.lengthM.reduce((a, b) => Math.max(a, b)),
  );
  const starts = chains.firstPoint.filter(
    (_, chain) => pieces.ofJunction[chains.origin[chain * 2]!] === largest,
  );
  const cellOf = (point: number) =>
    Math.floor(chains.coords[point * 2]! / CELL_UNITS) * CELL_COLUMNS +
    Math.floor(chains.coords[point * 2 + 1]! / CELL_UNITS);
  const counts = new Map<number, number>();
  for (const point of starts) {
    counts.set(cellOf(point), (counts.get(cellOf(point)) ?? 0) + 1);
  }
  const [busiest] = counts.entries().reduce((a, b) => (b[1] > a[1] ? b : a));
  const points = Array.from(
    starts.filter(point => cellOf(point) === busiest),
    point => coordAt(chains, point),
  );
  const mean = (axis: 0 | 1) =>
    points.reduce((sum, point) => sum + point[axis], 0) / points.length;
  const middle: LatLng = [mean(0), mean(1)];
  return points.reduce((a, b) =>
    distanceM(b, middle) < distanceM(a, middle) ? b : a,
  );
}
