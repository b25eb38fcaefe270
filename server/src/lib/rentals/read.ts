import { tierPaysFor } from '@route-crew/core/rental/charge';
import { expiresAtMs } from '@route-crew/core/rental/slots';
import { asc, desc, eq, type SQL } from 'drizzle-orm';
import { rentals } from '../db/schema/rentals.ts';
import { users } from '../db/schema/users.ts';
import type { Db } from '../db/types.ts';
import { publicUserColumns } from '../users/users.ts';

const MAX_ROWS = 2000;

/** Rentals as they stand now, with their runner: by slot, a booking's together, shoes first. */
export async function readRentals(db: Db, where: SQL | undefined) {
  const rows = await db
    .select({ rental: rentals, runner: publicUserColumns })
    .from(rentals)
    .innerJoin(users, eq(users.id, rentals.userId))
    .where(where)
    .orderBy(asc(rentals.slotStart), asc(rentals.bookingId), desc(rentals.kind))
    .limit(MAX_ROWS);
  const now = new Date();
  return rows.map(({ rental, runner }) => {
    const { status, kind, free, slotStart, dueAt } = rental;
    return {
      ...rental,
      runner,
      free: free && (status !== 'requested' || tierPaysFor(runner.tier, kind)),
      expiresAt: new Date(expiresAtMs(slotStart.getTime())),
      overdue: status === 'picked_up' && dueAt !== null && dueAt < now,
    };
  });
}

export type RentalView = Awaited<ReturnType<typeof readRentals>>[number];
