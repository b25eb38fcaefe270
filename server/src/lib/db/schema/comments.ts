import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { posts } from './posts.ts';
import { users } from './users.ts';

export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    postId: uuid()
      .notNull()
      .references(() => posts.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    createdAt: instantNow(),
  },
  table => [
    index().on(table.postId, table.createdAt, table.id),
    index().on(table.authorId),
  ],
);
