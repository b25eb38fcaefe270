import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.ts';

/** The Apple or Google account behind a user. */
export const identities = pgTable(
  'identities',
  {
    provider: text({ enum: ['apple', 'google'] }).notNull(),
    subject: text().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Apple's, kept only to be revoked. It is useless without our signing key. */
    refreshToken: text(),
  },
  table => [
    primaryKey({ columns: [table.provider, table.subject] }),
    index().on(table.userId),
  ],
);
