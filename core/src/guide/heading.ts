import { bearingDeg, distanceM } from '../geo/distance.ts';
import type { LatLng } from '../geo/point.ts';

/** Over less than this, a bearing is mostly noise. */
const BASELINE_M = 10;

/** The way that the runner has been going. */
export class Heading {
  degrees: number | null = null;
  private from: LatLng | null = null;

  add(position: LatLng): void {
    if (this.from && distanceM(this.from, position) < BASELINE_M) return;
    this.degrees = this.from && bearingDeg(this.from, position);
    this.from = position;
  }

  forget(): void {
    this.degrees = this.from = null;
  }
}
