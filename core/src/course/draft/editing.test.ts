import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceM } from '../../geo/distance.ts';
import { pointAt } from '../../geo/line.ts';
import { toPoint } from '../../geo/point.ts';
import { at } from '../testing/lines.ts';
import {
  append,
  closeLoop,
  endAt,
  outAndBack,
  replaceLine,
  reverse,
  startAt,
  trim,
} from './edit-line.ts';
import {
  deleteTap,
  extend,
  insertTap,
  moveTap,
  redrawLeg,
} from './edit-taps.ts';
import { EMPTY_SKETCH, isLoop, sketchSchema } from './sketch.ts';
import {
  answered,
  anyPlace,
  anySketch,
  drawn,
  imported,
  lengthOf,
} from './testing/grid.ts';
import { lacksHeights, traceSketch, withTerrain } from './trace.ts';

const kinds = sketch => sketch.legs.map(leg => leg.kind);
const lineOf = sketch => traceSketch(sketch).polyline;
const anyLine = anySketch.filter(sketch => lengthOf(sketch) > 50);

it('is one unbroken line through its taps after any edits', () => {
  fc.assert(
    fc.property(anySketch, sketch => {
      expect(sketchSchema.parse(JSON.parse(JSON.stringify(sketch)))).toEqual(
        sketch,
      );
      const { polyline, elevations, tapIndexes, legLines } =
        traceSketch(sketch);
      expect(elevations ?? polyline).toHaveLength(polyline.length);
      legLines.forEach(({ points, heights }, i) => {
        expect([points[0], points.at(-1)]).toEqual([
          polyline[tapIndexes[i]],
          polyline[tapIndexes[i + 1]],
        ]);
        expect(heights ?? points).toHaveLength(points.length);
      });
      sketch.taps.forEach((tap, i) =>
        expect(distanceM(tap, polyline[tapIndexes[i]])).toBeLessThan(15),
      );
    }),
  );
});

describe('a drawn line', () => {
  const sketch = drawn([0, 0], [300, 0], [300, 300], [600, 300], [600, 600]);

  it('ignores a second tap on the same place', () => {
    expect(extend(sketch, at(600, 600.5))).toBe(sketch);
  });

  it('snaps again only the two legs of a dragged tap', () => {
    expect(kinds(moveTap(sketch, 2, at(200, 200)))).toEqual([
      'snapped',
      'pending',
      'pending',
      'snapped',
    ]);
  });

  it('keeps a leg straight that the author chose, and tries the paths again for another', () => {
    const chosen = redrawLeg(sketch, 3, true);
    expect(kinds(moveTap(chosen, 4, at(700, 700))).at(-1)).toBe('straight');
    const inLake = answered(moveTap(sketch, 4, at(600, 950)));
    expect(inLake.legs.at(-1)).toMatchObject({
      kind: 'straight',
      reason: 'no_path',
    });
    expect(kinds(moveTap(inLake, 4, at(700, 700))).at(-1)).toBe('pending');
  });

  it('joins the neighbours of a deleted tap, and shortens at an end', () => {
    expect(kinds(deleteTap(sketch, 2))).toEqual([
      'snapped',
      'pending',
      'snapped',
    ]);
    expect(deleteTap(sketch, 0).legs).toEqual(sketch.legs.slice(1));
    expect(deleteTap(sketch, 4).legs).toEqual(sketch.legs.slice(0, -1));
    expect(deleteTap(drawn([0, 0]), 0)).toEqual(EMPTY_SKETCH);
  });

  it('is cut at a tap that is made its start or end, but a loop is only turned', () => {
    expect(lineOf(startAt(sketch, 2))).toEqual(
      lineOf(drawn([300, 300], [600, 300], [600, 600])),
    );
    expect(lineOf(endAt(sketch, 2))).toEqual(
      lineOf(drawn([0, 0], [300, 0], [300, 300])),
    );
    const loop = answered(closeLoop(sketch));
    const turned = startAt(loop, 2);
    expect([turned.taps[0], turned.taps.at(-1)]).toEqual([
      loop.taps[2],
      loop.taps[2],
    ]);
    expect(lengthOf(turned)).toBeCloseTo(lengthOf(loop));
  });

  it('stays a loop when its start is dragged, and opens when its finish is', () => {
    const loop = answered(closeLoop(sketch));
    expect(isLoop(moveTap(loop, 0, at(50, 50)))).toBe(true);
    expect(isLoop(moveTap(loop, 5, at(50, 50)))).toBe(false);
    expect(closeLoop(loop)).toBe(loop);
  });
});

describe('an imported line', () => {
  const sketch = imported([3, 3], [2003, 3]);

  it('is not moved by drawing on from it', () => {
    const longer = lineOf(answered(extend(sketch, at(2003, 400))));
    expect(longer.slice(0, lineOf(sketch).length)).toEqual(lineOf(sketch));
  });

  it('gives up only the part near a dragged tap', () => {
    const moved = moveTap(insertTap(sketch, 0, at(1003, 10)), 1, at(1003, 53));
    expect(kinds(moved)).toEqual(['fixed', 'pending', 'pending', 'fixed']);
    expect(distanceM(moved.taps[1], at(853, 3))).toBeLessThan(1);
    expect(distanceM(moved.taps[3], at(1153, 3))).toBeLessThan(1);
    expect(kinds(moveTap(sketch, 1, at(2003, 53)))).toEqual([
      'fixed',
      'pending',
    ]);
  });

  it('keeps its shape when a tap on it is deleted', () => {
    const again = deleteTap(insertTap(sketch, 0, at(1008, 10)), 1);
    expect(kinds(again)).toEqual(['fixed']);
    expect(lengthOf(again)).toBeCloseTo(lengthOf(sketch), 2);
  });

  it('can be added to the end of a drawing', () => {
    expect(kinds(append(drawn([0, 500], [0, 100]), sketch))).toEqual([
      'snapped',
      'pending',
      'fixed',
    ]);
  });

  it('keeps the spots that it passes when it replaces a drawing, each once', () => {
    const spot = (id, northM) => ({
      id,
      kind: 'water',
      name: '',
      ...toPoint(at(500, northM)),
    });
    const before = {
      ...drawn([0, 0], [500, 700]),
      spots: [spot('near', 10), spot('far', 700)],
    };
    const { spots } = replaceLine(before, {
      ...sketch,
      spots: [spot('same', 10), spot('new', 30)],
    });
    expect(spots.map(({ id }) => id)).toEqual(['near', 'new']);
  });

  it('keeps its own heights, and takes the terrain only where it has none', () => {
    const longer = extend(sketch, at(2003, 400), true);
    const trace = traceSketch(longer);
    expect([lacksHeights(sketch), lacksHeights(longer)]).toEqual([false, true]);
    expect(
      withTerrain(
        trace,
        trace.polyline.map(() => 7),
      ),
    ).toEqual([...traceSketch(sketch).elevations, 7]);
  });
});

it('does not move when a tap is inserted', () => {
  fc.assert(
    fc.property(anyLine, fc.nat(), anyPlace, (sketch, n, near) => {
      expect(
        lengthOf(insertTap(sketch, n % sketch.legs.length, near)),
      ).toBeCloseTo(lengthOf(sketch), 1);
    }),
  );
});

it('reverses to the same line backwards', () => {
  fc.assert(
    fc.property(anyLine, sketch => {
      expect(reverse(reverse(sketch))).toEqual(sketch);
      if (!isLoop(sketch))
        expect(lineOf(reverse(sketch))).toEqual(lineOf(sketch).reverse());
    }),
  );
});

it('finishes exactly at the start when the loop is closed', () => {
  fc.assert(
    fc.property(anyLine, fc.boolean(), (sketch, straight) => {
      const line = lineOf(answered(closeLoop(sketch, straight)));
      expect(line.at(-1)).toEqual(line[0]);
    }),
  );
});

it('goes out and back along one line', () => {
  fc.assert(
    fc.property(anyLine, sketch => {
      fc.pre(!isLoop(sketch));
      const out = lineOf(sketch);
      expect(lineOf(outAndBack(sketch))).toEqual([
        ...out,
        ...out.toReversed().slice(1),
      ]);
    }),
  );
});

describe('trimming', () => {
  it('keeps just the stretch asked for', () => {
    const share = fc.integer({ min: 0, max: 45 });
    fc.assert(
      fc.property(anyLine, share, share, (sketch, head, tail) => {
        const { line } = traceSketch(sketch);
        const [fromM, toM] = [
          (line.lengthM * head) / 100,
          line.lengthM * (1 - tail / 100),
        ];
        const kept = traceSketch(trim(sketch, { fromM, toM }));
        expect(Math.abs(kept.line.lengthM - (toM - fromM))).toBeLessThan(15);
        expect(distanceM(kept.polyline[0], pointAt(line, fromM))).toBeLessThan(
          15,
        );
        expect(
          distanceM(kept.polyline.at(-1), pointAt(line, toM)),
        ).toBeLessThan(15);
      }),
    );
  });

  it('drops the spots of what is cut, and keeps the heights of the rest', () => {
    const spots = [100, 800].map(eastM => ({
      id: `${eastM}`,
      kind: 'water',
      name: '',
      ...toPoint(at(eastM, 5)),
    }));
    const kept = trim(
      { ...imported([0, 0], [995, 0]), spots },
      { fromM: 497.5, toM: 995 },
    );
    expect(kept.spots).toEqual([spots[1]]);
    expect(lengthOf(kept)).toBeCloseTo(497.5, 0);
    expect(traceSketch(kept).elevations[0]).toBe(50);
  });
});
