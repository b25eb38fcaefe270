import { sql } from 'drizzle-orm';
import { check, integer, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { stations } from './stations.ts';

/** `available` plus the size's active rentals is always `pairs`. */
export const shoeStock = pgTable(
  'shoe_stock',
  {
    stationId: uuid()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    sizeMm: integer().notNull(),
    pairs: integer().notNull(),
    available: integer().notNull(),
  },
  table => [
    primaryKey({ columns: [table.stationId, table.sizeMm] }),
    check(
      'shoe_stock_within_pairs',
      sql`${table.available} between 0 and ${table.pairs}`,
    ),
  ],
);
