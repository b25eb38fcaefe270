import { expect, test } from 'vitest';
import { routePicture, thumbnailLine } from './picture.ts';
import { at, through } from './testing/lines.ts';

const frame = { width: 120, height: 120, padding: 10 };

test('a line is centred, north up and in proportion', () => {
  const picture = routePicture(through([0, 0], [1000, 0], [1000, 500]), frame);
  expect(picture.path).toBe('M10 85L110 85L110 35');
  expect([picture.start, picture.finish]).toEqual([
    { x: 10, y: 85 },
    { x: 110, y: 35 },
  ]);
});

test('a lone point and the antimeridian draw too', () => {
  expect(routePicture([at(0, 0)], frame).path).toBe('M60 60');
  expect(
    routePicture(
      [
        [-16, 179.99],
        [-16, -179.99],
      ],
      frame,
    ).path,
  ).toBe('M10 60L110 60');
});

test('a thumbnail is small and keeps both ends', () => {
  const line = Array.from({ length: 100_000 }, (_, i) =>
    at(i / 10, 900 * Math.sin(i / 200)),
  );
  const thumbnail = thumbnailLine(line);
  expect(thumbnail.length).toBeLessThanOrEqual(64);
  expect(thumbnail[0][1]).toBeCloseTo(line[0][1], 4);
  expect(thumbnail.at(-1)[1]).toBeCloseTo(line.at(-1)[1], 4);
});
