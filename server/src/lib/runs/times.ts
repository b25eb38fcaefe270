import type { RunInput } from '@route-crew/core/run/run';
import { MAX_RUN_MS, type TrackPoint } from '@route-crew/core/run/track';
import { invalid } from '../errors.ts';

/** How far ahead of ours a phone's clock may be. */
const CLOCK_SKEW_MS = 5 * 60_000;
/** A run may start this long before its first fix, as in a building. */
export const LONGEST_WAIT_MS = 3600_000;

/** The claimed start and end, held to what the track bears out. */
export function timesOf(input: RunInput, track: readonly TrackPoint[]) {
  const firstT = track[0]!.t;
  const lastT = track.at(-1)!.t;
  const startT = Date.parse(input.startedAt);
  const endT = Date.parse(input.endedAt);
  if (endT < startT)
    throw invalid('invalid', 'A run cannot end before it starts.', {
      field: 'endedAt',
    });
  if (Math.max(endT, lastT) > Date.now() + CLOCK_SKEW_MS)
    throw invalid(
      'run_in_future',
      'This run is in the future. Check the clock.',
    );
  if (lastT - firstT > MAX_RUN_MS)
    throw invalid('run_too_long', 'A run lasts up to 24 hours.', {
      field: 'track',
    });

  const startFits = startT <= firstT && firstT - startT <= LONGEST_WAIT_MS;
  const endFits = endT >= lastT && endT - lastT <= MAX_RUN_MS;
  return {
    startedAt: new Date(startFits ? startT : firstT),
    endedAt: new Date(endFits ? endT : lastT),
    firstFixAt: new Date(firstT),
    lastFixAt: new Date(lastT),
  };
}
