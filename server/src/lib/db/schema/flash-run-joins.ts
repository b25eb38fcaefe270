import { index, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instantNow } from '../columns.ts';
import { flashRuns } from './flash-runs.ts';
import { users } from './users.ts';

/** One row for each place taken, the host's included. */
export const flashRunJoins = pgTable(
  'flash_run_joins',
  {
    flashRunId: uuid()
      .notNull()
      .references(() => flashRuns.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    joinedAt: instantNow(),
  },
  table => [
    primaryKey({ columns: [table.flashRunId, table.userId] }),
    index().on(table.userId),
  ],
);
