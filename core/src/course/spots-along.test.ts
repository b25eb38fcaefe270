import { expect, test } from 'vitest';
import { toPoint } from '../geo/point.ts';
import { spotsAlong } from './spots-along.ts';
import { at, densify, through } from './testing/lines.ts';

const spot = (name, eastM, northM) => ({ name, ...toPoint(at(eastM, northM)) });

test.each([5000, 2])(
  'spots come in order with a mark for each pass, with points every %i m',
  stepM => {
    const outAndBack = densify(through([0, 0], [1000, 0], [0, 0]), stepM);
    const spots = [
      spot('view', 1020, 0),
      spot('far', 500, 80),
      spot('water', 300, 20),
    ];
    expect(
      spotsAlong(outAndBack, spots).map(({ name, marksM }) => [name, marksM]),
    ).toEqual([
      ['water', [300, 1700]],
      ['view', [expect.closeTo(1000, -1.3)]],
    ]);
  },
);
