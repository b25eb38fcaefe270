import { REPORT_REASONS } from '@route-crew/core/course/course';
import { index, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { courses } from './courses.ts';
import { users } from './users.ts';

/** The reports that wait for the operator. */
export const courseReports = pgTable(
  'course_reports',
  {
    id: primaryId(),
    courseId: uuid()
      .notNull()
      .references(() => courses.id, { onDelete: 'cascade' }),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    reason: text({ enum: REPORT_REASONS }).notNull(),
    note: text().notNull(),
    createdAt: instantNow(),
  },
  table => [
    unique().on(table.courseId, table.userId),
    index().on(table.userId),
    index().on(table.createdAt),
  ],
);
