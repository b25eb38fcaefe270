import { pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow } from '../columns.ts';
import { users } from './users.ts';

/** What counts towards the daily limits. A row outlives the course or spot that it names. */
export const publications = pgTable(
  'publications',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    kind: text({ enum: ['course', 'spot'] }).notNull(),
    refId: uuid().notNull(),
    createdAt: instantNow(),
  },
  table => [primaryKey({ columns: [table.userId, table.kind, table.refId] })],
);
