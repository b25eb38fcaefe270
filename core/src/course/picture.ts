import { boundsOf, type Bounds } from '../geo/bounds.ts';
import { distanceM, scaleAt } from '../geo/distance.ts';
import { wrapDegrees, type LatLng } from '../geo/point.ts';
import { simplify } from '../geo/simplify.ts';

export interface Frame {
  width: number;
  height: number;
  padding: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export interface RoutePicture {
  /** The `d` of an SVG path. */
  path: string;
  start: Pixel;
  finish: Pixel;
  /** The ground that the frame covers. Near the antimeridian it runs past 180°. */
  bounds: Bounds;
  /** Places anything else, such as a spot, in the same picture. */
  project: (point: LatLng) => Pixel;
}

const THUMBNAIL_POINTS = 64;
/** A thumbnail of a longer line is picked from this many of its points. */
const SAMPLED_POINTS = 4000;

/** Fits a line of one point or more into a frame: centred, north up, in proportion. */
export function routePicture(
  polyline: readonly LatLng[],
  { width, height, padding }: Frame,
): RoutePicture {
  const first = polyline[0]!;
  // Longitudes from the first point's, so that the antimeridian is no edge.
  const eastOf = (lng: number) => wrapDegrees(lng - first[1]);
  const { west, south, east, north } = boundsOf(
    polyline.map(([lat, lng]) => [lat, eastOf(lng)]),
  );
  const { mPerLat, mPerLng } = scaleAt((south + north) / 2);
  const pixelsPerM = Math.min(
    Math.max(1, width - 2 * padding) / Math.max(1, (east - west) * mPerLng),
    Math.max(1, height - 2 * padding) / Math.max(1, (north - south) * mPerLat),
  );
  const tenths = (value: number) => Math.round(value * 10) / 10;
  const project = ([lat, lng]: LatLng): Pixel => ({
    x: tenths(
      width / 2 + (eastOf(lng) - (west + east) / 2) * mPerLng * pixelsPerM,
    ),
    y: tenths(height / 2 - (lat - (south + north) / 2) * mPerLat * pixelsPerM),
  });
  const path = simplify(polyline, 0.4 / pixelsPerM)
    .map(project)
    .map(({ x, y }, i) => `${i === 0 ? 'M' : 'L'}${x} ${y}`)
    .join('');
  const [lat, lng] = [(south + north) / 2, first[1] + (west + east) / 2];
  const halfLat = height / 2 / pixelsPerM / mPerLat;
  const halfLng = width / 2 / pixelsPerM / mPerLng;
  return {
    bounds: {
      west: lng - halfLng,
      south: lat - halfLat,
      east: lng + halfLng,
      north: lat + halfLat,
    },
    path,
    start: project(first),
    finish: project(polyline.at(-1)!),
    project,
  };
}

/** A few dozen points that keep a line's look at the size of a list row. */
export function thumbnailLine(polyline: readonly LatLng[]): LatLng[] {
  const { west, south, east, north } = boundsOf(polyline);
  let toleranceM = Math.max(1, distanceM([south, west], [north, east]) / 200);
  const stride = Math.ceil(polyline.length / SAMPLED_POINTS);
  let points = polyline.filter(
    (_, i) => i % stride === 0 || i === polyline.length - 1,
  );
  do {
    points = simplify(points, toleranceM);
    toleranceM *= 1.5;
  } while (points.length > THUMBNAIL_POINTS);
  return points.map(([lat, lng]) => [
    Number(lat.toFixed(5)),
    Number(lng.toFixed(5)),
  ]);
}
