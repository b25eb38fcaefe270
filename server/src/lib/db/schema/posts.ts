import { isNotNull } from 'drizzle-orm';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { courses } from './courses.ts';
import { crews } from './crews.ts';
import { runs } from './runs.ts';
import { users } from './users.ts';

export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    crewId: uuid()
      .notNull()
      .references(() => crews.id, { onDelete: 'cascade' }),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    text: text().notNull(),
    /** Write it through lib/photos, which counts each photo's posts. */
    photoKeys: uuid().array().notNull().default([]),
    runId: uuid().references(() => runs.id, { onDelete: 'set null' }),
    courseId: uuid().references(() => courses.id, { onDelete: 'set null' }),
    createdAt: instantNow(),
  },
  table => [
    index().on(table.crewId, table.createdAt, table.id),
    index().on(table.authorId),
    index().on(table.runId).where(isNotNull(table.runId)),
    index().on(table.courseId).where(isNotNull(table.courseId)),
  ],
);
