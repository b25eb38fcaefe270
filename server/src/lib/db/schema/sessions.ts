import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { users } from './users.ts';

export const sessions = pgTable(
  'sessions',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull().unique(),
    scope: text({ enum: ['full', 'watch'] }).notNull(),
    createdAt: instantNow(),
    /** Right to within a day. */
    lastUsedAt: instantNow(),
  },
  table => [index().on(table.userId)],
);

export type Session = typeof sessions.$inferSelect;
