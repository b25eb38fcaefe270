import { index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { flashRuns } from './flash-runs.ts';
import { users } from './users.ts';

export const notifications = pgTable(
  'notifications',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text().notNull(),
    flashRunId: uuid().references(() => flashRuns.id, { onDelete: 'cascade' }),
    details: jsonb().notNull(),
    createdAt: instantNow(),
  },
  table => [
    index().on(table.userId, table.createdAt),
    index().on(table.flashRunId),
  ],
);
