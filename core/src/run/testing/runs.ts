import { offsetBy } from '../../geo/distance.ts';
import type { LatLng, Point } from '../../geo/point.ts';
import { simulateRun, type SimulatedRun } from '../simulated-runner.ts';

export const ORIGIN: LatLng = [37.5283, 126.9326];
export const START = Date.UTC(2026, 4, 3, 22);

export const OPEN_SKY = { driftM: 3, jitterM: 0.5 };
export const CITY = { driftM: 7, jitterM: 1.2 };

/** Metres east and north of ORIGIN. */
export type Corner = [eastM: number, northM: number];

export const lineOf = (...corners: Corner[]): LatLng[] =>
  corners.map(corner => offsetBy(ORIGIN, ...corner));

export const straight = (lengthM: number) => lineOf([0, 0], [0, lengthM]);

export const circle = (radiusM: number, laps = 1): Corner[] =>
  Array.from({ length: 120 * laps + 1 }, (_, i) => [
    radiusM * Math.sin((i * Math.PI) / 60),
    radiusM * (1 - Math.cos((i * Math.PI) / 60)),
  ]);

/** At 5:00 a kilometre, unless told otherwise. */
export const runAlong = (
  polyline: LatLng[],
  options: Partial<SimulatedRun> = {},
) => [
  ...simulateRun({ polyline, startedAt: START, paceSPerKm: 300, ...options }),
];

/** A body for `POST /runs`. */
export function runBody(
  polyline: LatLng[],
  options: Partial<SimulatedRun> = {},
) {
  const track = runAlong(polyline, options).map(({ trueM, ...point }) => point);
  return {
    id: crypto.randomUUID(),
    source: 'phone',
    startedAt: new Date(track[0].t).toISOString(),
    endedAt: new Date(track.at(-1).t).toISOString(),
    track,
  };
}

/** The same fix, moved. */
export function displaced<Fix extends Point>(
  fix: Fix,
  eastM: number,
  northM = 0,
): Fix {
  const [lat, lng] = offsetBy([fix.lat, fix.lng], eastM, northM);
  return { ...fix, lat, lng };
}
