import type { LatLng } from '@route-crew/core/geo/point';
import type { Look, Size } from '~/lib/map/projection';
import type { MapLine, MapMarker } from './types';

/** A look that the map was told to take. A new object is a new order. */
export interface Goal extends Look {
  animated: boolean;
}

/** What `RouteMap` asks of whatever draws it. */
export interface SurfaceProps {
  label: string;
  size: Size;
  /** Where the map rests, or is about to. */
  look: Look;
  lines: readonly MapLine[];
  markers: readonly MapMarker[];
  interactive: boolean;
  onPress: (at: LatLng) => void;
  onGestureStart: () => void;
  onGestureEnd: (look: Look) => void;
}

/**
 * While tiles are `starting` or `unavailable` the plain picture stands in.
 * A `patchy` map lacks some streets but still draws lines and markers.
 */
export type TileStatus = 'starting' | 'ready' | 'patchy' | 'unavailable';

export const isDrawn = (status: TileStatus): boolean =>
  status === 'ready' || status === 'patchy';

/** A map that has drawn nothing by now counts as failed, until it does. */
export const TILES_DUE_MS = 10_000;

export interface TileMapProps extends SurfaceProps {
  goal: Goal;
  /** Off where taps add points, so that two quick ones add two. */
  doubleTapZooms: boolean;
  onStatus: (status: TileStatus) => void;
}
