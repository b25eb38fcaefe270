import { boundsOf } from '@route-crew/core/geo/bounds';
import { wrapDegrees, type LatLng } from '@route-crew/core/geo/point';
import type { MapCamera } from './types';

export const WORLD: MapCamera = { centre: [30, 10], zoom: 1 };

/** Shows all of a line, also one that crosses the antimeridian. */
export function cameraAround(points: readonly LatLng[]): MapCamera {
  const firstLng = points[0]?.[1];
  if (firstLng === undefined) return WORLD;
  const box = boundsOf(
    points.map(([lat, lng]) => [lat, wrapDegrees(lng - firstLng)]),
  );
  return {
    bounds: {
      ...box,
      west: wrapDegrees(box.west + firstLng),
      east: wrapDegrees(box.east + firstLng),
    },
  };
}
