import type { Accepted } from './fix-gate.ts';
import { SPARSE_S, StrideMeter, type Stride } from './strides.ts';

/** Slower than this is standing, even on a clean track. */
const SLOWEST_M_PER_S = 0.4;
const WALKING_M_PER_S = 1.4;
/** A gap in the track that ends this far away was travelled, however long it took. */
const TRAVELLED_M = 50;
const MOST_DOUBTED_STRIDES = 60;

/** The run's totals at the time `t`. */
export interface Reading {
  t: number;
  distanceM: number;
  movingS: number;
}

/**
 * Adds strides up into distance and moving time, leaving out those spent standing.
 * Strides that speak against the present state are doubted until they add up
 * to a change (Page's CUSUM, 1954), which then dates from the first of them.
 */
export class Odometer {
  /** Totals that will not change again. They trail the newest point by a few seconds. */
  settled: Reading = { t: 0, distanceM: 0, movingS: 0 };
  moving = true;
  private readonly strides = new StrideMeter(stride => this.weigh(stride));
  private doubted: Stride[] = [];
  private doubtM = 0;
  private summedM = 0;
  private cruiseMPerS = 2;
  private readonly onSettled: (
    reading: Reading,
    startsStretch: boolean,
  ) => void;

  constructor(onSettled: (reading: Reading, startsStretch: boolean) => void) {
    this.onSettled = onSettled;
  }

  get jitterM(): number {
    return this.strides.jitterM;
  }

  add({ point, startsStretch }: Accepted): void {
    if (startsStretch) {
      this.endStretch();
      this.settled = { ...this.settled, t: point.t };
      this.onSettled(this.settled, true);
    }
    this.strides.add(point);
  }

  /** Settles everything, at a pause or the end. */
  endStretch(): void {
    this.strides.endStretch();
    if (this.doubtM > this.proofM(this.jitterM) / 3) this.moving = !this.moving;
    this.settleDoubted();
    this.moving = true;
  }

  /** The settled totals and a guess at the seconds since, for a live display. */
  estimate(): Omit<Reading, 't'> {
    let { distanceM, movingS } = this.settled;
    if (!this.moving) return { distanceM, movingS };
    for (const part of [...this.doubted, this.strides.unmeasured()]) {
      distanceM += part.lengthM;
      movingS += part.seconds;
    }
    return { distanceM, movingS };
  }

  private weigh(stride: Stride): void {
    if (stride.seconds > SPARSE_S) return this.bridge(stride);
    const { headwayM, seconds, jitterM } = stride;
    const dividingMPerS =
      SLOWEST_M_PER_S +
      Math.min(0.6 * jitterM, 0.2 * jitterM + 0.2 * this.cruiseMPerS);
    const surplusM = headwayM - dividingMPerS * seconds;
    this.doubtM += this.moving ? -surplusM : surplusM;
    this.doubted.push(stride);

    const proved = this.doubtM > this.proofM(jitterM);
    if (proved) this.moving = !this.moving;
    if (
      proved ||
      this.doubtM <= 0 ||
      this.doubted.length >= MOST_DOUBTED_STRIDES
    )
      this.settleDoubted();
  }

  /** The doubt that it takes to change state. */
  private proofM(jitterM: number): number {
    return this.moving ? 1 + 5 * jitterM : 3 + 9 * jitterM;
  }

  /** A long stride is a straight line, run at an even pace or else at the usual one with a rest. */
  private bridge({ t, lengthM, seconds }: Stride): void {
    this.settleDoubted();
    this.moving = lengthM >= SLOWEST_M_PER_S * seconds;
    if (this.moving) this.settle(t, lengthM, seconds);
    else if (lengthM < TRAVELLED_M) this.settle(t, 0, 0);
    else
      this.settle(
        t,
        lengthM,
        lengthM / Math.max(this.cruiseMPerS, WALKING_M_PER_S),
      );
  }

  private settleDoubted(): void {
    for (const { t, lengthM, seconds } of this.doubted) {
      if (this.moving) this.settle(t, lengthM, seconds);
      else this.settle(t, 0, 0);
    }
    this.doubted = [];
    this.doubtM = 0;
  }

  private settle(t: number, lengthM: number, seconds: number): void {
    this.cruiseMPerS +=
      (lengthM - this.cruiseMPerS * seconds) / Math.max(30, seconds);
    this.summedM += lengthM;
    this.settled = {
      t,
      distanceM: Math.max(this.settled.distanceM, this.summedM),
      movingS: this.settled.movingS + seconds,
    };
    this.onSettled(this.settled, false);
  }
}
