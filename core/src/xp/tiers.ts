/** Lowest first. */
export const TIERS = ['bronze', 'silver', 'gold', 'platinum'] as const;
export type Tier = (typeof TIERS)[number];

export const TIER_MIN_XP: Record<Tier, number> = {
  bronze: 0,
  silver: 1_000,
  gold: 5_000,
  platinum: 15_000,
};

export const tierFor = (xp: number): Tier =>
  TIERS.findLast(tier => xp >= TIER_MIN_XP[tier]) ?? 'bronze';

export interface TierProgress {
  tier: Tier;
  /** Null at the top. */
  nextTier: Tier | null;
  xpToNext: number;
  /** From 0 at the start of this tier to 1 at the next, or at the top. */
  fraction: number;
}

export function tierProgress(xp: number): TierProgress {
  const tier = tierFor(xp);
  const nextTier = TIERS[TIERS.indexOf(tier) + 1];
  if (!nextTier) return { tier, nextTier: null, xpToNext: 0, fraction: 1 };
  const [from, to] = [TIER_MIN_XP[tier], TIER_MIN_XP[nextTier]];
  return {
    tier,
    nextTier,
    xpToNext: to - xp,
    fraction: (xp - from) / (to - from),
  };
}
