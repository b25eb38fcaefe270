import { sql } from 'drizzle-orm';
import type { Db } from './types.ts';

/** Tells every process's `listen`ers, when the transaction commits. Under 8,000 bytes. */
export async function publish(
  db: Db,
  channel: string,
  payload = '',
): Promise<void> {
  await db.execute(sql`select pg_notify(${channel}, ${payload})`);
}
