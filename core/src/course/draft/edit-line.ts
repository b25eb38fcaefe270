import { trimCourse, type Stretch } from '../trim.ts';
import {
  isLoop,
  PENDING,
  reverseLeg,
  STRAIGHT,
  type Sketch,
} from './sketch.ts';
import { SAME_PLACE_M, splitLeg } from './split.ts';
import { placeOfTap, tapAtM, traceSketch } from './trace.ts';

export const reverse = (sketch: Sketch): Sketch => ({
  ...sketch,
  taps: [...sketch.taps].reverse(),
  legs: sketch.legs.map(reverseLeg).reverse(),
});

export function closeLoop(sketch: Sketch, straight = false): Sketch {
  const { taps, legs } = sketch;
  if (legs.length === 0 || isLoop(sketch)) return sketch;
  return {
    ...sketch,
    taps: [...taps, taps[0]!],
    legs: [...legs, straight ? STRAIGHT : PENDING],
  };
}

/** Returns to the start along the very same line. */
export function outAndBack(sketch: Sketch): Sketch {
  const back = reverse(sketch);
  return {
    ...sketch,
    taps: [...sketch.taps, ...back.taps.slice(1)],
    legs: [...sketch.legs, ...back.legs],
  };
}

/** Continues one sketch with the line of another, by the paths between them. */
export function append(sketch: Sketch, next: Sketch): Sketch {
  if (sketch.taps.length === 0) return { ...next, spots: sketch.spots };
  return {
    ...sketch,
    source: next.source,
    taps: [...sketch.taps, ...next.taps],
    legs: [...sketch.legs, PENDING, ...next.legs],
  };
}

/** Keeps one stretch, and drops the taps and spots of the rest. */
export function trim(whole: Sketch, { fromM, toM }: Stretch): Sketch {
  const { polyline, line } = traceSketch(whole);
  const keepsAll = fromM < SAME_PLACE_M && toM > line.lengthM - SAME_PLACE_M;
  if (keepsAll || toM - fromM < 3 * SAME_PLACE_M) return whole;

  const end = tapAt(whole, toM);
  const { sketch, tap: first } = tapAt(end.sketch, fromM);
  const last = end.tap + sketch.taps.length - end.sketch.taps.length;
  // A new end stays where it was drawn, though the leg that put it there is gone.
  const taps = sketch.taps.map((at, i) =>
    i === first || i === last ? placeOfTap(sketch, i) : at,
  );
  return {
    ...sketch,
    taps: taps.slice(first, last + 1),
    legs: sketch.legs.slice(first, last),
    spots: trimCourse(
      { polyline, elevations: null, taps: null, spots: whole.spots },
      { fromM, toM },
    ).spots,
  };
}

/** The tap `atM` from the start, put there if there is none. */
function tapAt(whole: Sketch, atM: number) {
  const trace = traceSketch(whole);
  let leg = 0;
  while (leg < whole.legs.length - 1 && tapAtM(trace, leg + 1) < atM) leg++;
  const intoM = atM - tapAtM(trace, leg);
  return {
    sketch: splitLeg(whole, leg, intoM),
    tap: intoM < SAME_PLACE_M ? leg : leg + 1,
  };
}
