import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow } from '../columns.ts';
import { courses } from './courses.ts';
import { users } from './users.ts';

export const courseSaves = pgTable(
  'course_saves',
  {
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** The secret link that it was saved from, which opens it until that link is revoked. */
    secretKey: text(),
    createdAt: instantNow(),
  },
  table => [
    primaryKey({ columns: [table.courseId, table.userId] }),
    index().on(table.userId, table.createdAt),
  ],
);
