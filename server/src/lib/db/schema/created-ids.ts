import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.ts';

/** Who made each record. It outlives the record, so that a late resend brings nothing back. */
export const createdIds = pgTable(
  'created_ids',
  {
    id: uuid().primaryKey(),
    kind: text().notNull(),
    /** Null for the operator. */
    creatorId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  },
  table => [index().on(table.creatorId)],
);
