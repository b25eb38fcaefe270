import { sql } from 'drizzle-orm';
import type { Tx } from './types.ts';

/** Waits for a lock that every process shares, and holds it until the transaction ends. */
export async function lock(tx: Tx, name: string): Promise<void> {
  await tx.execute(
    sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`,
  );
}

/** Takes the same lock only if it is free. */
export async function tryLock(tx: Tx, name: string): Promise<boolean> {
  const { rows } = await tx.execute<{ taken: boolean }>(
    sql`select pg_try_advisory_xact_lock(hashtextextended(${name}, 0)) as taken`,
  );
  return rows[0]?.taken === true;
}
