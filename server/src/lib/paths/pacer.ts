import { setImmediate } from 'node:timers/promises';

const SLICE_MS = 8;

/** Cuts a long job into slices, between which other requests are served. */
export class Pacer {
  #sliceStart = performance.now();

  get due(): boolean {
    return performance.now() - this.#sliceStart > SLICE_MS;
  }

  async giveWay(): Promise<void> {
    await setImmediate();
    this.#sliceStart = performance.now();
  }
}
