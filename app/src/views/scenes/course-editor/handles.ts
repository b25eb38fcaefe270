import { contains } from '@route-crew/core/geo/bounds';
import { distanceM } from '@route-crew/core/geo/distance';
import type { LatLng } from '@route-crew/core/geo/point';
import { metresPerPixel } from '~/lib/map/projection';
import type { MapViewport } from '~/views/components/map';

const MOST_HANDLES = 80;
const LEAST_APART_PX = 20;

/**
 * The taps that get a handle: both ends, the selected one, and those in view
 * that no other covers. Zooming in brings out the rest.
 */
export function handledTaps(
  places: readonly LatLng[],
  viewport: MapViewport | undefined,
  selected: number | undefined,
): number[] {
  if (places.length === 0) return [];
  const shown = [...new Set([0, selected ?? 0, places.length - 1])];
  if (!viewport) return shown;
  const apartM = LEAST_APART_PX * metresPerPixel(viewport);
  for (let tap = 1; tap < places.length && shown.length < MOST_HANDLES; tap++) {
    const at = places[tap]!;
    if (
      contains(viewport.bounds, at) &&
      shown.every(other => distanceM(places[other]!, at) >= apartM)
    )
      shown.push(tap);
  }
  return shown.sort((a, b) => a - b);
}
