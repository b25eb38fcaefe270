import type { Cue } from '../guide/cue.ts';

export const SILENCE_MS = 20_000;
const RECOVERY_MS = 3000;

/** `searching` lasts until the first good fix; `weak` means that only poor ones arrive. */
export type Signal = 'searching' | 'good' | 'weak' | 'lost';

/** Says once that good fixes have stopped, and once that they are back. */
export class SignalWatch {
  signal: Signal = 'searching';
  private goodAt: number | null = null;
  private poorAt = -Infinity;
  private recoveringSince: number | null = null;

  get isOut(): boolean {
    return this.signal === 'weak' || this.signal === 'lost';
  }

  /** Counts the silence from `t`, or from the next news if null. */
  restart(t: number | null): void {
    this.goodAt = t;
  }

  good(t: number): Cue[] {
    this.goodAt = t;
    if (this.signal === 'searching') this.signal = 'good';
    if (this.signal === 'good') return [];
    this.recoveringSince ??= t;
    if (t - this.recoveringSince < RECOVERY_MS) return [];
    this.signal = 'good';
    this.recoveringSince = null;
    return [{ kind: 'signal_back', t }];
  }

  poor(t: number): Cue[] {
    this.poorAt = t;
    this.recoveringSince = null;
    return this.tick(t);
  }

  tick(t: number): Cue[] {
    this.goodAt ??= t;
    if (t - this.goodAt < SILENCE_MS) return [];
    this.recoveringSince = null;
    const announced = this.isOut;
    this.signal = t - this.poorAt < SILENCE_MS ? 'weak' : 'lost';
    return announced ? [] : [{ kind: `signal_${this.signal}`, t }];
  }
}
