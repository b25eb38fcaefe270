import { and, inArray } from 'drizzle-orm';
import { rentals, type Rental } from '../db/schema/rentals.ts';
import { logChanges, rentalChange } from '../stations/log.ts';
import { moveStock } from '../stations/stock.ts';
import { active } from './conditions.ts';
import type { Desk } from './desk.ts';

/** The month's free pair is given back when the shoes never left the station. */
const UNUSED = { freePairMonth: null };

const ENDINGS = {
  returned: { status: 'returned' },
  returned_without_code: { status: 'returned' },
  expired: { status: 'expired', ...UNUSED },
  cancelled_by_runner: {
    status: 'cancelled',
    cancelledBy: 'runner',
    ...UNUSED,
  },
  cancelled_by_store: { status: 'cancelled', cancelledBy: 'store', ...UNUSED },
  written_off: { status: 'cancelled', cancelledBy: 'write_off' },
} as const;

/** The one way a rental ends. Only the rows that this call ends give stock back, so it returns once. */
export async function endRentals(
  desk: Desk,
  which: readonly Rental[],
  ending: keyof typeof ENDINGS,
  note?: string,
): Promise<void> {
  if (which.length === 0) return;
  const changes = ENDINGS[ending];
  const ids = which.map(({ id }) => id);
  const ended = await desk.tx
    .update(rentals)
    .set({
      ...changes,
      endedAt: desk.now,
      cancelReason: changes.status === 'cancelled' ? note : undefined,
    })
    .where(and(inArray(rentals.id, ids), active))
    .returning();

  for (const [sizeMm, { length }] of Map.groupBy(ended, row => row.sizeMm)) {
    if (sizeMm === null) continue;
    await moveStock(
      desk,
      sizeMm,
      ending === 'written_off' ? { pairs: -length } : { available: length },
    );
  }
  await logChanges(
    desk,
    ended.map(rental => rentalChange(ending, rental, { note })),
  );
}
