import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { courseInputSchema } from '../course.ts';
import { at, through } from '../testing/lines.ts';
import { outAndBack } from './edit-line.ts';
import { extend } from './edit-taps.ts';
import {
  limitPassed,
  shapeOfSketch,
  sketchOfLine,
  sketchProblem,
} from './saved-shape.ts';
import { anySketch, drawn, imported } from './testing/grid.ts';
import { traceSketch } from './trace.ts';

const shapeOf = sketch => shapeOfSketch(sketch, traceSketch(sketch));
const problemOf = sketch => sketchProblem(sketch, traceSketch(sketch));

it('saves as a course that the server accepts, and opens again as the same line', () => {
  fc.assert(
    fc.property(anySketch, sketch => {
      fc.pre(problemOf(sketch) === null);
      const shape = shapeOf(sketch);
      const saved = courseInputSchema.parse({
        ...shape,
        title: 'Any',
        visibility: 'private',
        source: sketch.source,
      });
      const again = shapeOf(sketchOfLine(saved));
      expect(again.polyline).toEqual(shape.polyline);
      expect(again.elevations).toEqual(shape.elevations);
      expect(again.taps).toEqual(
        shape.taps.filter((tap, i) => tap.index !== shape.taps[i - 1]?.index),
      );
    }),
  );
});

it('treats a line with no taps as imported, and places bare taps', () => {
  const polyline = through([0, 0], [200, 0], [200, 200], [0, 200]);
  expect(sketchOfLine({ polyline, source: 'drawn' }).legs).toMatchObject([
    { kind: 'fixed' },
  ]);
  const { legs } = sketchOfLine({
    polyline,
    source: 'drawn',
    taps: through([0, 0], [205, 200], [0, 200]),
  });
  expect(legs.map(leg => [leg.kind, leg.points.length])).toEqual([
    ['snapped', 3],
    ['snapped', 2],
  ]);
});

it('says why a sketch cannot be saved', () => {
  expect(problemOf(drawn([0, 0]))).toBe('no_line');
  expect(problemOf(extend(drawn([0, 0]), at(500, 0)))).toBe('pending');
  expect(problemOf(drawn([0, 0], [150, 0]))).toBe('too_short');
  expect(problemOf(extend(drawn([0, 0]), at(600_000, 0), true))).toBe(
    'too_long',
  );
});

it('stops a line from doubling without end', () => {
  const doubled = (sketch, count) =>
    Array.from({ length: count }).reduce(outAndBack, sketch);
  expect(limitPassed(doubled(drawn([0, 0], [300, 0]), 10))).toBeNull();
  expect(limitPassed(doubled(drawn([0, 0], [300, 0]), 11))).toBe('taps');
  expect(limitPassed(doubled(imported([0, 0], [50_000, 0]), 6))).toBe('points');
});
