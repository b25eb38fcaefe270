import { doublePrecision, pgTable, text } from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';

export const stations = pgTable('stations', {
  id: primaryId(),
  name: text().notNull(),
  lat: doublePrecision().notNull(),
  lng: doublePrecision().notNull(),
  createdAt: instantNow(),
});
