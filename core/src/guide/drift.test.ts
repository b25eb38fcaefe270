import { expect, it } from 'vitest';
import { distanceM } from '../geo/distance.ts';
import { lineOf } from '../run/testing/runs.ts';
import { Drift } from './drift.ts';

/** How far east of a northward course a fix 45 m east of it is taken to be, after these offsets a second apart. */
function correctedM(offsetsM, mostDriftM) {
  const drift = new Drift();
  offsetsM.forEach((eastM, second) =>
    drift.note(second * 1000, ...lineOf([eastM, second * 3], [0, second * 3])),
  );
  const [fix, onCourse] = lineOf([45, 0], [0, 0]);
  return distanceM(drift.correct(fix, mostDriftM), onCourse);
}
const steady = eastM => Array(30).fill(eastM);
const leaving = Array.from({ length: 12 }, (_, second) => second * 2.5);

it('allows for most of a steady drift, to either side', () => {
  expect(correctedM(steady(15), 20)).toBeCloseTo(36);
  expect(correctedM(steady(-15), 20)).toBeCloseTo(54);
});

it("does not take the runner's own step aside for drift", () => {
  expect(correctedM([...steady(0), ...leaving], 20)).toBeCloseTo(45);
});

it('believes no more drift than the receiver could have', () => {
  expect(correctedM(steady(25), 4)).toBeCloseTo(41);
  expect(correctedM(steady(25), 0)).toBeCloseTo(45);
});
