import { z } from 'zod';

export const POINTS = { hosted: 30, joined: 10, km: 1 };

export const monthSchema = z
  .string()
  .regex(/^(19|2\d)\d\d-(0[1-9]|1[0-2])$/, 'Write the month as YYYY-MM');

/** `shiftMonth('2026-12', 1)` is `'2027-01'`. */
export function shiftMonth(month: string, by: number): string {
  const first = new Date(`${month}-01T00:00Z`);
  first.setUTCMonth(first.getUTCMonth() + by);
  return first.toISOString().slice(0, 7);
}
