import { pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';

/** What stops a provider's token from signing in twice. */
export const singleUses = pgTable(
  'single_uses',
  {
    kind: text({ enum: ['open_nonce', 'spent_token'] }).notNull(),
    hash: text().notNull(),
    expiresAt: instant().notNull(),
  },
  table => [primaryKey({ columns: [table.kind, table.hash] })],
);
