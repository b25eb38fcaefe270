import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { xpForDistance } from './amounts.ts';
import { BENEFITS, hasBenefit } from './benefits.ts';
import { tierFor, tierProgress, TIERS } from './tiers.ts';

test('only full kilometres earn XP', () => {
  expect([0, 999, 1000, 2300, 42_195].map(xpForDistance)).toEqual([
    0, 0, 10, 20, 420,
  ]);
});

test('a tier starts exactly at its threshold', () => {
  expect([0, 999, 1000, 4999, 5000, 14_999, 15_000].map(tierFor)).toEqual([
    'bronze',
    'bronze',
    'silver',
    'silver',
    'gold',
    'gold',
    'platinum',
  ]);
});

test('benefits add up by tier', () => {
  expect(
    TIERS.map(tier => BENEFITS.filter(benefit => hasBenefit(tier, benefit))),
  ).toEqual([
    [],
    ['free_luggage'],
    ['free_luggage', 'priority_slot'],
    ['free_luggage', 'priority_slot', 'monthly_free_shoes'],
  ]);
});

test('progress is measured within the tier, and is full at the top', () => {
  expect(tierProgress(2000)).toEqual({
    tier: 'silver',
    nextTier: 'gold',
    xpToNext: 3000,
    fraction: 0.25,
  });
  expect(tierProgress(20_000)).toEqual({
    tier: 'platinum',
    nextTier: null,
    xpToNext: 0,
    fraction: 1,
  });
});

test('the XP to the next tier is just enough', () => {
  fc.assert(
    fc.property(fc.nat(14_999), xp => {
      const { tier, nextTier, xpToNext } = tierProgress(xp);
      expect([tierFor(xp + xpToNext - 1), tierFor(xp + xpToNext)]).toEqual([
        tier,
        nextTier,
      ]);
    }),
  );
});
