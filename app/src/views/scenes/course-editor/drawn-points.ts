import { weakMapMemoize } from '@reduxjs/toolkit';
import type { LatLng } from '@route-crew/core/geo/point';
import { simplify } from '@route-crew/core/geo/simplify';

const MANY_POINTS = 1000;
const UNSEEN_M = 0.5;

const thinned = weakMapMemoize((points: LatLng[]) =>
  simplify(points, UNSEEN_M),
);

/** What the map is given of a line: the same array each time, and of a long import only the points that show. */
export const drawnPoints = (points: LatLng[]): LatLng[] =>
  points.length > MANY_POINTS ? thinned(points) : points;
