import {
  doublePrecision,
  index,
  integer,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instant, instantNow, primaryId } from '../columns.ts';
import { courses } from './courses.ts';
import { crews } from './crews.ts';
import { users } from './users.ts';

export const flashRuns = pgTable(
  'flash_runs',
  {
    id: primaryId(),
    crewId: uuid()
      .notNull()
      .references(() => crews.id, { onDelete: 'cascade' }),
    /** Null once the host's account is deleted: those who joined keep their points. */
    hostId: uuid().references(() => users.id, { onDelete: 'set null' }),
    courseId: uuid().references(() => courses.id, { onDelete: 'set null' }),
    title: text().notNull(),
    startsAt: instant().notNull(),
    meetLat: doublePrecision().notNull(),
    meetLng: doublePrecision().notNull(),
    paceSPerKm: integer('pace_s_per_km'),
    cap: integer().notNull(),
    cancelledAt: instant(),
    createdAt: instantNow(),
  },
  table => [
    index().on(table.crewId, table.startsAt),
    index().on(table.hostId),
    index().on(table.courseId),
  ],
);

export type FlashRunRow = typeof flashRuns.$inferSelect;
