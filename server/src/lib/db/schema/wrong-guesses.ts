import { index, pgTable, text } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';

/** One row for each wrong password or code that still counts against a limit. */
export const wrongGuesses = pgTable(
  'wrong_guesses',
  { key: text().notNull(), expiresAt: instant().notNull() },
  table => [index().on(table.key, table.expiresAt)],
);
