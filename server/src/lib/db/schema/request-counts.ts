import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** Where processes add up the requests that each has seen. */
export const requestCounts = pgTable(
  'request_counts',
  {
    /** Since the epoch. */
    minute: integer().notNull(),
    key: text().notNull(),
    count: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.minute, table.key] })],
);
