import { timestamp, uuid } from 'drizzle-orm/pg-core';

export const primaryId = () => uuid().primaryKey().defaultRandom();

/** To the millisecond, so that it equals the `Date` that it is read as. */
export const instant = () => timestamp({ withTimezone: true, precision: 3 });

/** Defaults to the process's clock: no rule takes the time from SQL. */
export const instantNow = () =>
  instant()
    .notNull()
    .$defaultFn(() => new Date());
