import type { Cue } from '../guide/cue.ts';
import type { RunTotals } from './measure-track.ts';
import { SILENCE_MS } from './signal-watch.ts';
import type { RecordedFix, TrackPoint } from './track.ts';
import { RunTracker, type TrackerOptions } from './tracker.ts';

export interface Replay extends RunTotals {
  cues: Cue[];
  track: TrackPoint[];
}

/** Plays recorded fixes through a tracker one at a time, as a phone would have delivered them. */
export function replay(
  fixes: Iterable<RecordedFix>,
  options?: TrackerOptions,
): Replay {
  const tracker = new RunTracker(options);
  const cues: Cue[] = [];
  const track: TrackPoint[] = [];
  let previous = { t: Infinity, intervalMs: Infinity };
  for (const fix of fixes) {
    const intervalMs = fix.t - previous.t;
    if (fix.resumed) {
      tracker.pause();
      tracker.resume();
    } else if (intervalMs > Math.max(SILENCE_MS, 3 * previous.intervalMs)) {
      // A recording that is sparse throughout never lost its signal.
      cues.push(...tracker.tick(previous.t + SILENCE_MS));
    }
    previous = { t: fix.t, intervalMs: Math.abs(intervalMs) };
    const update = tracker.addFixes([fix]);
    cues.push(...update.cues);
    track.push(...update.points);
  }
  const end = tracker.end();
  return { ...end.totals, cues: [...cues, ...end.cues], track };
}
