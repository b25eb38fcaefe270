import { offsetBy, scaleAt } from '../geo/distance.ts';
import { wrapDegrees, type LatLng } from '../geo/point.ts';

/** The stretch that is averaged, counted back from the last fix near the course: later ones may be the runner leaving. */
const FROM_MS = 19_000;
const TO_MS = 12_000;
/** How much of a receiver's drift is still there when the alarm is decided. */
const LASTING_SHARE = 0.6;

interface Offset {
  t: number;
  eastM: number;
  northM: number;
}

/**
 * The receiver's slow sideways error, seen while the runner kept to the course.
 * Between tall buildings it alone can ring the off-course alarm early, or hold it back.
 */
export class Drift {
  private offsets: Offset[] = [];

  /** Takes a fix and the nearest point of the course. */
  note(t: number, position: LatLng, onCourse: LatLng): void {
    const { mPerLat, mPerLng } = scaleAt(position[0]);
    this.offsets.push({
      t,
      eastM: wrapDegrees(position[1] - onCourse[1]) * mPerLng,
      northM: (position[0] - onCourse[0]) * mPerLat,
    });
    while (this.offsets[0]!.t < t - FROM_MS) this.offsets.shift();
  }

  /** The fix less the drift, of which no more than `mostDriftM` is believed. */
  correct(position: LatLng, mostDriftM: number): LatLng {
    const until = (this.offsets.at(-1)?.t ?? 0) - TO_MS;
    const before = this.offsets.filter(({ t }) => t <= until);
    if (before.length === 0) return position;
    const eastM =
      before.reduce((sum, { eastM }) => sum + eastM, 0) / before.length;
    const northM =
      before.reduce((sum, { northM }) => sum + northM, 0) / before.length;
    const share = Math.min(
      LASTING_SHARE,
      mostDriftM / (Math.hypot(eastM, northM) || 1),
    );
    return offsetBy(position, -share * eastM, -share * northM);
  }
}
