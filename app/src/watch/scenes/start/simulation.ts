import type { LatLng } from '@route-crew/core/geo/point';
import type { RunPlan } from '~/services/run/engine';
import type { RunCourse } from '~/services/run/journal-format';
import {
  latestFreeStart,
  simulatedDurationMs,
  simulatedLine,
} from '~/services/run/simulation';
import { runQueue } from '~/store/run-queue';

/** Slottsskogen, a park in the sample city. */
const SAMPLE_PARK: LatLng = [57.6825, 11.943];

/** A watch may not read the account's runs, so it keeps clear only of those that it holds. */
export function simulationOf(course: RunCourse | null): RunPlan['simulated'] {
  const durationMs = simulatedDurationMs(simulatedLine(course, SAMPLE_PARK));
  const taken = runQueue
    .read()
    .runs.map(({ startedAt, endedAt }) => ({ from: startedAt, to: endedAt }));
  return {
    from: SAMPLE_PARK,
    startedAt: latestFreeStart(durationMs, taken, Date.now()),
  };
}
