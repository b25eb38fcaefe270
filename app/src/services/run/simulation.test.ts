import * as fc from 'fast-check';
import { latestFreeStart } from './simulation';

const HOUR_MS = 3_600_000;

it('dates a simulated run in the past, clear of every other run', () => {
  const span = fc
    .tuple(fc.nat(30 * HOUR_MS), fc.nat(3 * HOUR_MS))
    .map(([from, lengthMs]) => ({ from, to: from + lengthMs }));
  fc.assert(
    fc.property(
      fc.array(span),
      fc.integer({ min: 1, max: 2 * HOUR_MS }),
      (taken, durationMs) => {
        const now = 24 * HOUR_MS;
        const start = latestFreeStart(durationMs, taken, now);
        expect(start + durationMs).toBeLessThan(now);
        expect(
          taken.filter(
            ({ from, to }) => from <= start + durationMs && to >= start,
          ),
        ).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});

it('takes the latest gap that is long enough', () => {
  const taken = [
    [1, 2],
    [5, 6],
    [6.5, 10],
  ].map(([from, to]) => ({ from: from * HOUR_MS, to: to * HOUR_MS }));
  expect(latestFreeStart(HOUR_MS, taken, 10 * HOUR_MS)).toBe(
    4 * HOUR_MS - 60_000,
  );
});
