import { expect, test } from 'vitest';
import { otherSizes, sizesInstead } from './shoe-size.ts';

test('gives US and EU sizes beside millimetres', () => {
  expect(otherSizes(270)).toEqual({ us: { men: 9, women: 10 }, eu: 42.5 });
  expect(otherSizes(235)).toEqual({ us: { men: 5.5, women: 6.5 }, eu: 37.5 });
  expect(otherSizes(170).us).toBeNull();
});

test('proposes the nearest sizes in stock, the larger first', () => {
  const stock = [255, 260, 265, 270, 275, 280].map(sizeMm => ({
    sizeMm,
    available: sizeMm === 280 ? 0 : 1,
  }));
  expect(sizesInstead(270, stock)).toEqual([275, 265, 260]);
});
