import type { Reading } from './odometer.ts';
import { paceOf } from './track.ts';

const WINDOW_S = 30;
const SHORTEST_S = 5;

/** The pace over the last half minute of moving. */
export class CurrentPace {
  private readonly readings: Reading[] = [];

  add(reading: Reading): void {
    const { readings } = this;
    if (reading.movingS === readings.at(-1)?.movingS) return;
    readings.push(reading);
    while (readings[1] && reading.movingS - readings[1].movingS >= WINDOW_S)
      readings.shift();
  }

  get paceSPerKm(): number | null {
    const from = this.readings[0];
    const to = this.readings.at(-1);
    if (!from || !to || to.movingS - from.movingS < SHORTEST_S) return null;
    return paceOf(to.distanceM - from.distanceM, to.movingS - from.movingS);
  }
}
