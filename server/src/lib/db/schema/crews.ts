import { JOIN_MODES } from '@route-crew/core/crew/crew';
import {
  doublePrecision,
  index,
  pgTable,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { users } from './users.ts';

export const crews = pgTable(
  'crews',
  {
    id: primaryId(),
    name: text().notNull(),
    searchText: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    /** The area's, by which the ranking's months turn. */
    timeZone: text().notNull(),
    joinMode: text({ enum: JOIN_MODES }).notNull(),
    /** A leader's account goes only after the crew has been handed on. */
    leaderId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'restrict' }),
    createdAt: instantNow(),
  },
  table => [index().on(table.leaderId), index().on(table.lat, table.lng)],
);

export type CrewRow = typeof crews.$inferSelect;
