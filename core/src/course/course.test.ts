import { expect, test } from 'vitest';
import { courseChangeSchema, courseInputSchema } from './course.ts';
import { placeTaps } from './taps.ts';
import { at, densify, through } from './testing/lines.ts';

const course = {
  title: '한강',
  visibility: 'private',
  source: 'drawn',
  polyline: through([0, 0], [200, 0]),
};

test('the shortest course is accepted', () => {
  expect(courseInputSchema.parse(course)).toEqual(course);
});

test.each([
  ['title', { title: ' a ' }],
  ['polyline', { polyline: [] }],
  ['polyline', { polyline: through([0, 0], [199, 0]) }],
  [
    'polyline',
    {
      polyline: [
        [37, 127],
        [42, 127],
      ],
    },
  ],
  ['polyline', { polyline: Array(100_001).fill('x') }],
  ['elevations', { elevations: [1] }],
  ['taps', { taps: [{ lat: 1, lng: 1, index: 2 }] }],
  ['taps', { taps: [1, 0].map(index => ({ lat: 1, lng: 1, index })) }],
])('a bad %s is refused by name (%#)', (field, change) => {
  const { error } = courseInputSchema.safeParse({ ...course, ...change });
  expect(error.issues.map(issue => issue.path[0])).toEqual([field]);
});

test('a change adds no defaults, and heights need their line', () => {
  expect(courseChangeSchema.parse({ title: 'New' })).toEqual({ title: 'New' });
  expect(courseChangeSchema.safeParse({ elevations: [1, 2] }).success).toBe(
    false,
  );
});

test('bare taps land on the pass that they belong to', () => {
  const line = densify(through([0, 0], [1000, 0], [0, 0]), 101);
  const taps = [0, 300, 1000, 300, 0].map(eastM => at(eastM, 5));
  expect(placeTaps(line, taps).map(tap => tap.index)).toEqual([
    0, 3, 10, 17, 20,
  ]);
});
