import { setTimeout } from 'node:timers/promises';
import { lt, sql } from 'drizzle-orm';
import { requestCounts } from '../db/schema/request-counts.ts';
import type { Db } from '../db/types.ts';
import { tooOften } from '../errors.ts';
import type { Logger } from '../logger.ts';

const MINUTE_MS = 60_000;
const SHARE_EVERY_MS = 1000;

const currentMinute = () => Math.floor(Date.now() / MINUTE_MS);

interface Tally {
  /** Of all processes, when this one last heard. */
  shared: number;
  unshared: number;
}

/** Counts requests in memory, by the clock's minute. */
export class RequestCounter {
  #minute = currentMinute();
  #tallies = new Map<string, Tally>();

  /** Counts one request against `key`, or throws a 429 if it has had `maxPerMinute`. */
  count(key: string, maxPerMinute: number): void {
    if (this.#minute !== currentMinute()) {
      this.#minute = currentMinute();
      this.#tallies = new Map();
    }
    const tally = this.#tallies.get(key) ?? { shared: 0, unshared: 0 };
    if (tally.shared + tally.unshared >= maxPerMinute)
      throw tooOften(
        'too_often',
        'Too many requests. Wait a minute.',
        (MINUTE_MS - (Date.now() % MINUTE_MS)) / 1000,
      );
    tally.unshared++;
    this.#tallies.set(key, tally);
  }

  /** Adds what is new here to the database's totals, and learns them, in one statement. */
  async share(db: Db): Promise<void> {
    const tallies = this.#tallies;
    const news = new Map<string, number>();
    for (const [key, { unshared }] of tallies)
      if (unshared > 0) news.set(key, unshared);
    if (news.size === 0) return;

    // In key order, so that two processes cannot deadlock.
    const totals = await db
      .insert(requestCounts)
      .select(
        sql`select ${this.#minute}::int, key, value::int
            from json_each_text(${JSON.stringify(Object.fromEntries(news))}::text::json) order by key`,
      )
      .onConflictDoUpdate({
        target: [requestCounts.minute, requestCounts.key],
        set: { count: sql`${requestCounts.count} + excluded.count` },
      })
      .returning();
    for (const { key, count } of totals) {
      const tally = tallies.get(key)!;
      tally.shared = count;
      tally.unshared -= news.get(key)!;
    }
  }

  /** Shares once a second until `signal` aborts. A limit can be overshot for about that long. */
  async keepSharing(
    db: Db,
    logger: Logger,
    signal: AbortSignal,
  ): Promise<void> {
    for (;;) {
      await setTimeout(SHARE_EVERY_MS, null, { ref: false });
      if (signal.aborted) return;
      await this.share(db).catch(err =>
        logger.debug({ err }, 'Could not share request counts'),
      );
    }
  }
}

export async function dropOldRequestCounts(db: Db): Promise<void> {
  await db
    .delete(requestCounts)
    .where(lt(requestCounts.minute, currentMinute() - 1));
}
