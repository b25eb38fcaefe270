import { and, eq, sql } from 'drizzle-orm';
import { shoeStock } from '../db/schema/shoe-stock.ts';
import { conflict } from '../errors.ts';
import type { Desk } from '../rentals/desk.ts';
import { logChanges } from './log.ts';

const ofSize = ({ station }: Desk, sizeMm: number) =>
  and(eq(shoeStock.stationId, station.id), eq(shoeStock.sizeMm, sizeMm));

export async function stockOf(desk: Desk, sizeMm: number) {
  const [stock] = await desk.tx
    .select()
    .from(shoeStock)
    .where(ofSize(desk, sizeMm));
  return stock ?? { pairs: 0, available: 0 };
}

/** Adds to a size's counts. The table's check refuses more than is owned, or fewer than none. */
export async function moveStock(
  desk: Desk,
  sizeMm: number,
  { pairs = 0, available = 0 },
): Promise<void> {
  await desk.tx
    .update(shoeStock)
    .set({
      pairs: sql`${shoeStock.pairs} + ${pairs}`,
      available: sql`${shoeStock.available} + ${available}`,
    })
    .where(ofSize(desk, sizeMm));
}

export const noneLeft = (sizeMm: number) =>
  conflict('no_pair_left', `No pair of size ${sizeMm} is left.`, { sizeMm });

/** Sets the pairs owned, which cannot be fewer than those that rentals hold. */
export async function setPairs(
  desk: Desk,
  sizeMm: number,
  pairs: number,
): Promise<void> {
  const before = await stockOf(desk, sizeMm);
  const held = before.pairs - before.available;
  if (pairs < held)
    throw conflict(
      'pairs_in_use',
      `Rentals hold ${held} of size ${sizeMm}. Swap, cancel or write them off first.`,
      { sizeMm, held },
    );
  const counts = { pairs, available: pairs - held };
  await desk.tx
    .insert(shoeStock)
    .values({ stationId: desk.station.id, sizeMm, ...counts })
    .onConflictDoUpdate({
      target: [shoeStock.stationId, shoeStock.sizeMm],
      set: counts,
    });
  if (pairs === before.pairs) return;
  const details = { sizeMm, from: before.pairs, to: pairs };
  await logChanges(desk, [{ action: 'pairs_changed', details }]);
}
