import {
  doublePrecision,
  integer,
  jsonb,
  pgTable,
  primaryKey,
} from 'drizzle-orm/pg-core';

/** How many listed courses start in each square of the map, at several sizes of square. */
export const courseCells = pgTable(
  'course_cells',
  {
    level: integer().notNull(),
    x: integer().notNull(),
    y: integer().notNull(),
    count: integer().notNull(),
    sumLat: doublePrecision().notNull(),
    sumLng: doublePrecision().notNull(),
    /** The count by surface and distance band, with keys such as "paved:8". */
    tally: jsonb().$type<Record<string, number>>().notNull(),
  },
  table => [primaryKey({ columns: [table.level, table.x, table.y] })],
);
