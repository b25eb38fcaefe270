import { randomUUID } from 'node:crypto';
import { offsetBy } from '@route-crew/core/geo/distance';
import { toLatLng, toPoint } from '@route-crew/core/geo/point';
import { CITY } from './server.ts';

/** The body of POST /runs for a steady run due east, with a fix each second. */
export function straightRun({ distanceM, durationS, hoursAgo = 0 }) {
  const startMs = Date.now() - hoursAgo * 3_600_000 - durationS * 1000;
  const track = Array.from({ length: durationS + 1 }, (_, second) => ({
    ...toPoint(offsetBy(toLatLng(CITY), (distanceM * second) / durationS, 0)),
    t: startMs + second * 1000,
  }));
  return {
    id: randomUUID(),
    source: 'phone',
    startedAt: new Date(startMs),
    endedAt: new Date(track.at(-1).t),
    track,
  };
}
