import {
  date,
  doublePrecision,
  index,
  pgTable,
  uuid,
} from 'drizzle-orm/pg-core';
import { instantNow, primaryId } from '../columns.ts';
import { users } from './users.ts';

export const bodyEntries = pgTable(
  'body_entries',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    heightCm: doublePrecision().notNull(),
    weightKg: doublePrecision().notNull(),
    bodyFatPct: doublePrecision(),
    muscleKg: doublePrecision(),
    createdAt: instantNow(),
  },
  table => [index().on(table.userId, table.date, table.createdAt, table.id)],
);
