import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { users } from './users.ts';

export const courses = pgTable(
  'courses',
  {
    id: primaryId(),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    visibility: text({ enum: ['private', 'public'] }).notNull(),
    createdAt: instantNow(),
  },
  table => [index().on(table.authorId, table.createdAt)],
);
