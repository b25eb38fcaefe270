import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { at } from '../testing/lines.ts';
import { outAndBack } from './edit-line.ts';
import { extend, moveTap, redrawLeg } from './edit-taps.ts';
import {
  beginHistory,
  record,
  redo,
  settle,
  undo,
  UNDO_STEPS,
} from './history.ts';
import { EMPTY_SKETCH } from './sketch.ts';
import { fillGap, gapsOf, legOfReply, straightenGaps } from './snapping.ts';
import { answered, answerFor, anyEdit, anyPlace } from './testing/grid.ts';

const tapped = places =>
  places.reduce(
    (history, to) => record(history, extend(history.present, to)),
    beginHistory(EMPTY_SKETCH),
  );
const times = (count, step, history) =>
  Array.from({ length: count }).reduce(step, history);

it('gives the same course whatever the order, delay or loss of the answers', () => {
  const event = fc.oneof(
    anyPlace,
    fc.record({ answer: fc.nat() }),
    fc.record({ lose: fc.nat() }),
  );
  fc.assert(
    fc.property(fc.array(event, { maxLength: 40, size: 'max' }), events => {
      let history = beginHistory(EMPTY_SKETCH);
      const asked = [];
      for (const next of events) {
        if (Array.isArray(next))
          history = record(history, extend(history.present, next));
        asked.push(...gapsOf(history.present));
        if (Array.isArray(next) || asked.length === 0) continue;
        const [gap] = asked.splice(
          (next.answer ?? next.lose) % asked.length,
          1,
        );
        if ('answer' in next) history = settle(history, gap, answerFor(gap));
      }
      expect(answered(history.present)).toEqual(
        answered(tapped(events.filter(Array.isArray)).present),
      );
    }),
  );
});

it('undoes and redoes every edit', () => {
  fc.assert(
    fc.property(fc.array(anyEdit, { maxLength: 12 }), edits => {
      const history = edits.reduce(
        (last, edit) => record(last, edit(last.present)),
        beginHistory(EMPTY_SKETCH),
      );
      const undone = times(edits.length, undo, history);
      expect(undone.present).toBe(EMPTY_SKETCH);
      expect(times(edits.length, redo, undone)).toEqual(history);
    }),
  );
});

it('forgets what was undone at the next edit, and the oldest steps', () => {
  const history = undo(
    tapped(Array.from({ length: 150 }, (_, i) => at(10 * i, 0))),
  );
  expect(history.past).toHaveLength(UNDO_STEPS - 1);
  expect(record(history, extend(history.present, at(0, 50))).future).toEqual(
    [],
  );
});

it('keeps an answer that comes after Undo for Redo', () => {
  const history = tapped([at(0, 0), at(300, 0)]);
  const [gap] = gapsOf(history.present);
  const settled = settle(undo(history), gap, answerFor(gap));
  expect(settled.present.legs).toEqual([]);
  expect(redo(settled).present.legs).toEqual([answerFor(gap)]);
});

it('ignores an answer for a leg that has been dragged or straightened since', () => {
  const { present } = tapped([at(0, 0), at(300, 0)]);
  const [gap] = gapsOf(present);
  for (const edited of [
    moveTap(present, 1, at(300, 90)),
    redrawLeg(present, 0, true),
    straightenGaps(present),
  ])
    expect(fillGap(edited, gap, answerFor(gap))).toBe(edited);
});

it('asks once for a leg that is run both ways', () => {
  const sketch = outAndBack(tapped([at(0, 0), at(300, 200)]).present);
  expect(gapsOf(sketch)).toHaveLength(1);
  const [out, back] = answered(sketch).legs;
  expect(back.points).toEqual(out.points.toReversed());
});

it('keeps the reason for a leg that the server left straight', () => {
  const reply = {
    polyline: [at(0, 0), at(9, 0), at(99, 0)],
    elevations: [1, 2, 3],
    legs: [{ snapped: false, reason: 'outside_data' }],
  };
  expect(legOfReply(reply)).toEqual({
    kind: 'straight',
    reason: 'outside_data',
    heights: [1, 3],
  });
});
