import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { users } from './users.ts';

export const crews = pgTable(
  'crews',
  {
    id: primaryId(),
    name: text().notNull(),
    /** A leader's account goes only after the crew has been handed on. */
    leaderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'restrict' }),
    createdAt: instantNow(),
  },
  table => [index().on(table.leaderId)],
);
