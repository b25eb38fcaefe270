import type { Tap } from '@route-crew/core/course/course';
import type { Turn } from '@route-crew/core/course/turn';
import type { LatLng } from '@route-crew/core/geo/point';
import { json, pgTable, uuid } from 'drizzle-orm/pg-core';
import { courses } from './courses.ts';

/** The megabytes of a course, kept apart so that no list loads them. */
export const courseLines = pgTable('course_lines', {
  courseId: uuid()
    .primaryKey()
    .references(() => courses.id, { onDelete: 'cascade' }),
  polyline: json().$type<LatLng[]>().notNull(),
  turns: json().$type<Turn[]>().notNull(),
  elevations: json().$type<(number | null)[]>(),
  taps: json().$type<Tap[]>(),
});

export type CourseLine = Omit<typeof courseLines.$inferSelect, 'courseId'>;
