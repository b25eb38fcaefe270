import { expect, it } from 'vitest';
import { at, through } from '../testing/lines.ts';
import { outAndBack } from './edit-line.ts';
import { extend } from './edit-taps.ts';
import { EMPTY_SKETCH } from './sketch.ts';
import { fillGap } from './snapping.ts';
import { traceSketch } from './trace.ts';

const tapped = taps =>
  taps.reduce((sketch, tap) => extend(sketch, tap), EMPTY_SKETCH);
const answer = (sketch, points) =>
  fillGap(sketch, [points[0], points.at(-1)], {
    kind: 'snapped',
    points,
    heights: points.map(() => 1),
  });

/** Along a street, with the middle tap `depthM` up a side street. */
const legsWith = depthM => [
  through([0, 0], [200, 0], [200, depthM]),
  through([200, depthM], [200, 0], [400, 0]),
];

it.each([0, 1])(
  'moves a tap that is just up a side street to the fork, whichever leg is answered first (%i)',
  first => {
    const legs = legsWith(30);
    const sketch = [legs[first], legs[1 - first]].reduce(
      answer,
      tapped(through([0, 0], [200, 30], [400, 0])),
    );
    expect(sketch.taps[1]).toEqual(at(200, 0));
    expect(traceSketch(sketch)).toMatchObject({
      polyline: through([0, 0], [200, 0], [400, 0]),
      elevations: [1, 1, 1],
    });
  },
);

it('keeps a longer detour', () => {
  const sketch = legsWith(60).reduce(
    answer,
    tapped(through([0, 0], [200, 60], [400, 0])),
  );
  expect(traceSketch(sketch).line.lengthM).toBeCloseTo(520, 0);
});

it('keeps a turnaround', () => {
  const [out] = legsWith(30);
  const whole = answer(outAndBack(tapped(through([0, 0], [200, 30]))), out);
  expect(traceSketch(whole).line.lengthM).toBeCloseTo(460, 0);
  const partWay = [out, through([200, 30], [200, 0], [100, 0])].reduce(
    answer,
    tapped(through([0, 0], [200, 30], [100, 0])),
  );
  expect(traceSketch(partWay).line.lengthM).toBeCloseTo(360, 0);
});
