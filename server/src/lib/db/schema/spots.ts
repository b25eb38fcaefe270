import { SPOT_KINDS } from '@route-crew/core/course/spot';
import { sql } from 'drizzle-orm';
import {
  doublePrecision,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { courses } from './courses.ts';
import { users } from './users.ts';

export const spots = pgTable(
  'spots',
  {
    id: primaryId(),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** A spot of a course is as private as the course, and goes with it. */
    courseId: uuid().references(() => courses.id, { onDelete: 'cascade' }),
    kind: text({ enum: SPOT_KINDS }).notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    name: text().notNull(),
    createdAt: instantNow(),
  },
  table => [
    index().on(table.authorId, table.createdAt),
    index().on(table.courseId),
    index('spots_place_index').using('gist', sql`point(lng, lat)`),
  ],
);

export type Spot = typeof spots.$inferSelect;
