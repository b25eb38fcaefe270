import { TIER_MIN_XP, type Tier } from './tiers.ts';

export const BENEFITS = [
  'free_luggage',
  'priority_slot',
  'monthly_free_shoes',
] as const;
export type Benefit = (typeof BENEFITS)[number];

/** The tier that unlocks each benefit. Higher tiers keep it. */
export const BENEFIT_TIER: Record<Benefit, Tier> = {
  free_luggage: 'silver',
  priority_slot: 'gold',
  monthly_free_shoes: 'platinum',
};

export const hasBenefit = (tier: Tier, benefit: Benefit): boolean =>
  TIER_MIN_XP[tier] >= TIER_MIN_XP[BENEFIT_TIER[benefit]];
