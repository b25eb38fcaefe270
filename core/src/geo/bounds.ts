import { z } from 'zod';
import { scaleAt } from './distance.ts';
import { latSchema, lngSchema, type LatLng } from './point.ts';

export const boundsSchema = z.object({
  west: lngSchema,
  south: latSchema,
  east: lngSchema,
  north: latSchema,
});
export type Bounds = z.infer<typeof boundsSchema>;

/** The box around one point or more. */
export function boundsOf(points: readonly LatLng[]): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const [lat, lng] of points) {
    if (lng < bounds.west) bounds.west = lng;
    if (lng > bounds.east) bounds.east = lng;
    if (lat < bounds.south) bounds.south = lat;
    if (lat > bounds.north) bounds.north = lat;
  }
  return bounds;
}

/** The box that holds a circle. */
export function boundsAround([lat, lng]: LatLng, radiusM: number): Bounds {
  const { mPerLat, mPerLng } = scaleAt(lat);
  return {
    west: Math.max(-180, lng - radiusM / mPerLng),
    south: Math.max(-90, lat - radiusM / mPerLat),
    east: Math.min(180, lng + radiusM / mPerLng),
    north: Math.min(90, lat + radiusM / mPerLat),
  };
}

/** A box whose west lies east of its east crosses the antimeridian. */
export function contains(
  { west, south, east, north }: Bounds,
  [lat, lng]: LatLng,
): boolean {
  const withinLng =
    west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return withinLng && lat >= south && lat <= north;
}
