/** A position in metres east and north of where its stretch began, at `t` in milliseconds. */
export interface Sample {
  x: number;
  y: number;
  t: number;
}

export const apartM = (a: Sample, b: Sample): number =>
  Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);

const RECENT_SAMPLES = 11;
const USUAL_SAMPLES = 30;
/** No receiver shakes more: such a track is a winding one, seldom sampled. */
const MOST_JITTER_M = 8;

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
  private readonly asidesSquared = new Float64Array(RECENT_SAMPLES).fill(
    Infinity,
  );
  private asideX = 0;
  private asideY = 0;

  add(before: Sample, middle: Sample, after: Sample): void {
    const share = (middle.t - before.t) / (after.t - before.t);
    const x = middle.x - before.x - share * (after.x - before.x);
    const y = middle.y - before.y - share * (after.y - before.y);
    const slot = this.count++ % RECENT_SAMPLES;
    this.recent[slot] = -(x * this.asideX + y * this.asideY) / 2;
    this.asidesSquared[slot] = x * x + y * y;
    this.asideX = x;
    this.asideY = y;

    const squared = this.recentSquared();
    this.usualSquared +=
      (squared - this.usualSquared) / Math.min(this.count, USUAL_SAMPLES);
    this.jitterM = Math.sqrt(Math.max(squared, this.usualSquared));
  }

  private recentSquared(): number {
    this.sorted.set(this.recent);
    let squared = this.sorted.sort()[RECENT_SAMPLES >> 1]!;
    if (squared <= 0 || squared > MOST_JITTER_M ** 2) return 0;
    // Tight zigzags also swing from side to side, but noise leaves no point dead in line.
    for (const aside of this.asidesSquared)
      squared = Math.min(squared, 100 * aside);
    return squared;
  }
}
