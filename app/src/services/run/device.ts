import type { Cue } from '@route-crew/core/guide/cue';
import type { RunInput } from '@route-crew/core/run/run';

/** What differs between the phone's entry and the watch's. */
export interface RunDevice {
  source: RunInput['source'];
  /** Listens for as long as a run lasts, and returns the way to stop. */
  watchHeartRate?: (onReading: (beatsPerMinute: number) => void) => () => void;
  /** Called for each cue, whether or not the voice is on. */
  onCue?: (cue: Cue) => void;
}

export const device: RunDevice = { source: 'phone' };
