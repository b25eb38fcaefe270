import type { Areas, Chains } from '../network.ts';
import { AREA_KINDS } from '../way.ts';
import { GrowingArray } from './growing-array.ts';
import { indexShapes } from './index-shapes.ts';
import { NODE, type Extract } from './read-extract.ts';

/** The parks and waters whose whole outline is in the file. */
export function collectAreas({ areas, states, coords }: Extract): Areas {
  const points = new GrowingArray(Int32Array);
  const firstPoint = new GrowingArray(Int32Array);
  const kind = new GrowingArray(Int32Array);
  firstPoint.push(0);
  areas.labels.forEach((label, area) => {
    const nodes = areas.nodes.subarray(
      areas.starts[area],
      areas.starts[area + 1],
    );
    if (nodes.some(node => states[node] === NODE.missing)) return;
    for (const node of nodes) {
      points.push(coords[node * 2]!);
      points.push(coords[node * 2 + 1]!);
    }
    firstPoint.push(points.length / 2);
    kind.push(label);
  });
  const shapes = { coords: points.finish(), firstPoint: firstPoint.finish() };
  return { ...shapes, kind: kind.finish(), index: indexShapes(shapes) };
}

/** The even-odd rule. */
function encloses(
  { coords, firstPoint }: Areas,
  area: number,
  lat: number,
  lng: number,
): boolean {
  let inside = false;
  for (let i = firstPoint[area]! + 1; i < firstPoint[area + 1]!; i++) {
    const fromLat = coords[i * 2 - 2]!;
    const toLat = coords[i * 2]!;
    if (fromLat > lat === toLat > lat) continue;
    const fromLng = coords[i * 2 - 1]!;
    const slope = (coords[i * 2 + 1]! - fromLng) / (toLat - fromLat);
    if (lng < fromLng + slope * (lat - fromLat)) inside = !inside;
  }
  return inside;
}

/** Marks each chain whose middle lies in a park. */
export function markParks(
  { coords, firstPoint, way }: Chains,
  areas: Areas,
): Uint8Array {
  const inPark = new Uint8Array(way.length);
  for (let chain = 0; areas.index && chain < inPark.length; chain++) {
    const i = (firstPoint[chain]! + firstPoint[chain + 1]!) >> 1;
    const lat = (coords[i * 2 - 2]! + coords[i * 2]!) / 2;
    const lng = (coords[i * 2 - 1]! + coords[i * 2 + 1]!) / 2;
    const found = areas.index.collides(
      lng,
      lat,
      lng,
      lat,
      area =>
        AREA_KINDS[areas.kind[area]!] === 'park' &&
        encloses(areas, area, lat, lng),
    );
    inPark[chain] = Number(found);
  }
  return inPark;
}
