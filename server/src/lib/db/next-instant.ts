import { and, between, max, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Tx } from './types.ts';

/** A row further ahead was written by a wrong clock, which later rows should not follow. */
const MOST_AHEAD_MS = 60_000;

/**
 * Now, or just after the latest of these rows, so that they keep their order within
 * a millisecond and across processes' clocks. The caller holds the lock on adding to them.
 */
export async function nextInstant(
  tx: Tx,
  time: PgColumn,
  among: SQL,
): Promise<Date> {
  const now = new Date();
  const [row] = await tx
    .select({ latest: max(time).mapWith(time) })
    .from(time.table)
    .where(and(among, between(time, now, new Date(+now + MOST_AHEAD_MS))));
  return row?.latest ? new Date(Number(row.latest) + 1) : now;
}
