import { scaleAt } from '../geo/distance.ts';
import { wrapDegrees } from '../geo/point.ts';
import { JitterGauge, type Sample } from './jitter.ts';
import { metresApart, secondsApart, type TrackPoint } from './track.ts';

/** The heading of a stride is taken over this much time, and as many points, on each side. */
const WINDOW_S = 5;
/** A sideways move of up to this many times the jitter is noise. */
const NOISE_JITTERS = 5;
/** Points further apart than this say nothing about each other's noise. */
export const SPARSE_S = 10;

/** The move from one point of a track to the next. */
export interface Stride {
  /** When it ended. */
  t: number;
  seconds: number;
  /** Its length without noise. Jitter can make one negative; their sum is right. */
  lengthM: number;
  /** How far it took the runner on, for telling standing from moving. */
  headwayM: number;
  jitterM: number;
}

/**
 * Turns points into strides, a few seconds behind the newest point. Noise
 * lengthens a track by its sideways part, so each stride is measured along the
 * heading around it, and keeps only the sideways part that noise cannot explain.
 * No point is moved, so ends, curves and clean corners lose nothing.
 */
export class StrideMeter {
  private readonly gauge = new JitterGauge();
  private samples: Sample[] = [];
  /** Where in `samples` the first unmeasured stride starts. */
  private next = 0;
  private last: TrackPoint | null = null;
  private readonly onStride: (stride: Stride) => void;

  constructor(onStride: (stride: Stride) => void) {
    this.onStride = onStride;
  }

  get jitterM(): number {
    return this.gauge.jitterM;
  }

  add(point: TrackPoint): void {
    const { samples } = this;
    const sample = this.toSample(point);
    samples.push(sample);
    this.last = point;

    const before = samples[samples.length - 3];
    if (before && secondsApart(before, sample) <= 2 * SPARSE_S)
      this.gauge.add(before, samples[samples.length - 2]!, sample);

    while (this.isWindowFull(sample)) this.measureNext();
    for (; this.next > WINDOW_S; this.next--) samples.shift();
  }

  /** Measures what is left. The next point starts a new stretch. */
  endStretch(): void {
    while (this.next < this.samples.length - 1) this.measureNext();
    this.samples = [];
    this.next = 0;
    this.last = null;
  }

  /** The last few seconds, which are not strides yet, as the crow flies. */
  unmeasured(): { lengthM: number; seconds: number } {
    const from = this.samples[this.next];
    const to = this.samples.at(-1);
    if (!from || !to) return { lengthM: 0, seconds: 0 };
    return { lengthM: apartM(from, to), seconds: secondsApart(from, to) };
  }

  private isWindowFull(newest: Sample): boolean {
    const end = this.samples[this.next + 1];
    if (!end) return false;
    return (
      secondsApart(this.samples[this.next]!, end) > SPARSE_S ||
      secondsApart(end, newest) >= WINDOW_S ||
      this.samples.length - this.next - 2 >= WINDOW_S
    );
  }

  private toSample(point: TrackPoint): Sample {
    const { last } = this;
    const from = this.samples.at(-1);
    if (!last || !from) return { x: 0, y: 0, t: point.t };
    const { mPerLat, mPerLng } = scaleAt((last.lat + point.lat) / 2);
    const x = wrapDegrees(point.lng - last.lng) * mPerLng;
    const y = (point.lat - last.lat) * mPerLat;
    const flatM = Math.sqrt(x * x + y * y);
    const curved = flatM > 50_000 ? metresApart(last, point) / flatM : 1;
    return { x: from.x + x * curved, y: from.y + y * curved, t: point.t };
  }

  /** The furthest sample within the window, going one way from `index`. */
  private edge(index: number, way: 1 | -1): Sample {
    const from = this.samples[index]!;
    let edge = from;
    for (let i = 1; i <= WINDOW_S; i++) {
      const sample = this.samples[index + i * way];
      if (!sample || Math.abs(secondsApart(from, sample)) > WINDOW_S + 0.5)
        break;
      edge = sample;
    }
    return edge;
  }

  private measureNext(): void {
    const index = this.next++;
    const from = this.samples[index]!;
    const to = this.samples[index + 1]!;
    const seconds = secondsApart(from, to);
    const rawM = apartM(from, to);
    const { jitterM } = this.gauge;
    let lengthM = rawM;
    let headwayM = rawM;

    if (seconds <= SPARSE_S) {
      const back = this.edge(index, -1);
      const ahead = this.edge(index + 1, 1);
      const chordM = apartM(back, ahead);
      const alongM =
        ((to.x - from.x) * (ahead.x - back.x) +
          (to.y - from.y) * (ahead.y - back.y)) /
        (chordM || 1);
      const noiseM = NOISE_JITTERS * jitterM;
      const trueSquared = rawM * rawM - noiseM * noiseM;
      lengthM = trueSquared > alongM * alongM ? Math.sqrt(trueSquared) : alongM;
      headwayM =
        noiseM > 0.1
          ? Math.min(
              lengthM,
              (3 * chordM * seconds) / secondsApart(back, ahead) + noiseM,
            )
          : lengthM;
    }
    this.onStride({ t: to.t, seconds, lengthM, headwayM, jitterM });
  }
}

const apartM = (a: Sample, b: Sample): number =>
  Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);
