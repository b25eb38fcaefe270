import { pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';

/** A code that a watch is showing. Confirming it turns the row into a session. */
export const watchPairings = pgTable('watch_pairings', {
  codeHash: text().primaryKey(),
  tokenHash: text().notNull(),
  expiresAt: instant().notNull(),
});
