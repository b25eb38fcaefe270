import { between, distanceM, offsetBy } from '../../geo/distance.ts';
import type { LatLng } from '../../geo/point.ts';

export const ORIGIN: LatLng = [37.5265, 126.9215];

export const at = (eastM: number, northM: number) =>
  offsetBy(ORIGIN, eastM, northM);

/** A line through corners given as metres east and north of the origin. */
export const through = (...corners: [number, number][]) =>
  corners.map(([eastM, northM]) => at(eastM, northM));

/** The same line with a point about every `stepM`. */
export const densify = (line: LatLng[], stepM: number): LatLng[] => [
  line[0],
  ...line.slice(1).flatMap((to, i) => {
    const steps = Math.ceil(distanceM(line[i], to) / stepM);
    return Array.from({ length: steps }, (_, step) =>
      between(line[i], to, (step + 1) / steps),
    );
  }),
];
