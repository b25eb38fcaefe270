import { boolean, index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { users } from './users.ts';

/** A row comes before its file and goes after it, so that no crash leaves a file that nothing knows of. */
export const photos = pgTable(
  'photos',
  {
    key: primaryId(),
    /** Null once discarded: nobody can read it, and its file is about to go. */
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Whether the file has been written. */
    stored: boolean().notNull().default(false),
    /** How many of its owner's posts show it. It goes with the last. */
    postCount: integer().notNull().default(0),
    createdAt: instantNow(),
  },
  table => [index().on(table.ownerId)],
);
