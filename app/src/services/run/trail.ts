import type { LatLng } from '@route-crew/core/geo/point';
import { simplify } from '@route-crew/core/geo/simplify';
import type { TrackPoint } from '@route-crew/core/run/track';
import type { LiveRun } from '~/store/live-run';

const RECENT_POINTS = 60;
const MOST_OLDER_POINTS = 800;

/** The track as a map draws it: coarser as it grows, so that drawing it never gets slower. */
export class Trail {
  private older: readonly LatLng[] = [];
  private recent: readonly LatLng[] = [];
  private toleranceM = 2;

  get lines(): LiveRun['trail'] {
    return { older: this.older, recent: this.recent };
  }

  add(points: readonly TrackPoint[]): void {
    if (points.length === 0) return;
    this.recent = this.recent.concat(
      points.map(({ lat, lng }): LatLng => [lat, lng]),
    );
    if (this.recent.length <= RECENT_POINTS) return;

    this.older = this.older
      .slice(0, -1)
      .concat(simplify(this.recent, this.toleranceM));
    this.recent = this.recent.slice(-1);
    while (this.older.length > MOST_OLDER_POINTS) {
      this.toleranceM *= 1.5;
      this.older = simplify(this.older, this.toleranceM);
    }
  }
}
