import * as fc from 'fast-check';
import { at, densify, through } from '../../testing/lines.ts';
import { closeLoop, outAndBack, reverse, trim } from '../edit-line.ts';
import {
  deleteTap,
  extend,
  insertTap,
  moveTap,
  redrawLeg,
} from '../edit-taps.ts';
import { sketchOfLine } from '../saved-shape.ts';
import { EMPTY_SKETCH } from '../sketch.ts';
import { fillGap, gapsOf } from '../snapping.ts';
import { traceSketch } from '../trace.ts';

const onGrid = ([lat, lng]) => [Number(lat.toFixed(4)), Number(lng.toFixed(4))];
const LAKE_LAT = at(0, 900)[0];

/** A city of streets about 10 m apart, the same both ways, with a lake in its north. */
export function answerFor([from, to]) {
  if (from[0] > LAKE_LAT || to[0] > LAKE_LAT)
    return { kind: 'straight', reason: 'no_path', heights: null };
  const [a, b] = [onGrid(from), onGrid(to)];
  const points = [a, String(a) < String(b) ? [a[0], b[1]] : [b[0], a[1]], b];
  return {
    kind: 'snapped',
    points,
    heights: points.map(([lat]) => Math.round((lat - 37.5) * 1e4)),
  };
}

export const answered = sketch =>
  gapsOf(sketch).reduce(
    (next, gap) => fillGap(next, gap, answerFor(gap)),
    sketch,
  );

export const drawn = (...corners) =>
  answered(
    through(...corners).reduce(
      (sketch, tap) => extend(sketch, tap),
      EMPTY_SKETCH,
    ),
  );

export function imported(...corners) {
  const polyline = densify(through(...corners), 10);
  return sketchOfLine({
    polyline,
    elevations: polyline.map((_, i) => i),
    source: 'gpx',
  });
}

export const lengthOf = sketch => traceSketch(sketch).line.lengthM;

const metres = fc.integer({ min: 0, max: 1000 });
export const anyPlace = fc
  .tuple(metres, metres)
  .map(([eastM, northM]) => at(eastM, northM));

const onAny = (list, edit) =>
  fc.tuple(fc.nat(), anyPlace, fc.boolean()).map(
    ([n, place, flag]) =>
      sketch =>
        sketch[list].length > 0
          ? edit(sketch, n % sketch[list].length, place, flag)
          : sketch,
  );

/** Something that an author could do next, as a function of the sketch. */
export const anyEdit = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.tuple(anyPlace, fc.nat(4)).map(
      ([to, n]) =>
        sketch =>
          extend(sketch, to, n === 0),
    ),
  },
  onAny('taps', moveTap),
  onAny('taps', deleteTap),
  onAny('legs', insertTap),
  onAny('legs', (sketch, leg, _, straight) => redrawLeg(sketch, leg, straight)),
  fc.constantFrom(reverse, closeLoop, outAndBack),
  fc.tuple(metres, metres).map(
    ([a, b]) =>
      sketch =>
        trim(sketch, {
          fromM: (lengthOf(sketch) * a) / 2001,
          toM: lengthOf(sketch) * (1 - b / 2001),
        }),
  ),
);

export const anySketch = fc
  .tuple(
    fc.constantFrom(EMPTY_SKETCH, imported([0, 0], [600, 0], [600, 500])),
    fc.array(anyEdit, { maxLength: 12 }),
  )
  .map(([first, edits]) =>
    edits.reduce((sketch, edit) => answered(edit(sketch)), first),
  );
