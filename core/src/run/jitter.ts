/** A position in metres east and north of where its stretch began, at `t` in milliseconds. */
export interface Sample {
  x: number;
  y: number;
  t: number;
}

const RECENT_SAMPLES = 11;
const USUAL_SAMPLES = 30;

/**
 * How much a track shakes, judged from the track and not from its claimed accuracy.
 * Each point lies a little to one side of its neighbours' line. Noise throws
 * successive points to opposite sides, while curves and corners keep to one,
 * so a clean track reads 0 whatever its shape.
 */
export class JitterGauge {
  /** About the standard deviation of a fix's own error on each axis. */
  jitterM = 0;
  private usualSquared = 0;
  private count = 0;
  private readonly recent = new Float64Array(RECENT_SAMPLES);
  private readonly sorted = new Float64Array(RECENT_SAMPLES);
  private asideX = 0;
  private asideY = 0;

  add(before: Sample, middle: Sample, after: Sample): void {
    const share = (middle.t - before.t) / (after.t - before.t);
    const x = middle.x - before.x - share * (after.x - before.x);
    const y = middle.y - before.y - share * (after.y - before.y);
    this.recent[this.count++ % RECENT_SAMPLES] =
      -(x * this.asideX + y * this.asideY) / 2;
    this.asideX = x;
    this.asideY = y;

    this.sorted.set(this.recent);
    const median = Math.max(0, this.sorted.sort()[RECENT_SAMPLES >> 1]!);
    this.usualSquared +=
      (median - this.usualSquared) / Math.min(this.count, USUAL_SAMPLES);
    this.jitterM = Math.sqrt(Math.max(median, this.usualSquared));
  }
}
