import {
  COURSE_SOURCES,
  SURFACES,
  VISIBILITIES,
} from '@route-crew/core/course/course';
import type { LatLng } from '@route-crew/core/geo/point';
import { sql } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  json,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, instantNow, primaryId } from '../columns.ts';
import { users } from './users.ts';

/** What lists show of a course. Write it through lib/courses, which keeps XP and the map's counts in step. */
export const courses = pgTable(
  'courses',
  {
    id: primaryId(),
    authorId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    description: text().notNull().default(''),
    visibility: text({ enum: VISIBILITIES }).notNull(),
    source: text({ enum: COURSE_SOURCES }).notNull(),
    surface: text({ enum: SURFACES }).notNull(),
    /** The author's choice outlasts a reshaping; the paths' does not. */
    surfaceChosen: boolean().notNull().default(false),
    distanceM: integer().notNull(),
    elevGainM: integer(),
    startLat: doublePrecision().notNull(),
    startLng: doublePrecision().notNull(),
    finishLat: doublePrecision().notNull(),
    finishLng: doublePrecision().notNull(),
    thumbnail: json().$type<LatLng[]>().notNull(),
    searchText: text().notNull(),
    searchGrams: text().array().notNull(),
    /** The key of a private course's secret link. */
    secretKey: text(),
    /** Set by the operator. Only its author sees a hidden course. */
    hiddenAt: instant(),
    /** On the map, and open to everyone. */
    listed: boolean()
      .notNull()
      .generatedAlwaysAs(sql`visibility = 'public' and hidden_at is null`),
    createdAt: instantNow(),
    updatedAt: instantNow(),
  },
  table => [
    index().on(table.authorId, table.createdAt),
    index('courses_start_index')
      .using('gist', sql`point(start_lng, start_lat)`)
      .where(sql`listed`),
    index('courses_search_index')
      .using('gin', table.searchGrams)
      .where(sql`listed`),
  ],
);

export type CourseRow = typeof courses.$inferSelect;
