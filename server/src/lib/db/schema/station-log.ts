import {
  ACTORS,
  STATION_ACTIONS,
  type LogDetails,
} from '@route-crew/core/rental/station-log';
import { bigint, index, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../columns.ts';
import { stations } from './stations.ts';
import { users } from './users.ts';

/** Every change at a station, with who made it and when. It never holds a code. */
export const stationLog = pgTable(
  'station_log',
  {
    id: bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity(),
    stationId: uuid()
      .notNull()
      .references(() => stations.id, { onDelete: 'cascade' }),
    at: instant().notNull(),
    action: text({ enum: STATION_ACTIONS }).notNull(),
    by: text({ enum: ACTORS }).notNull(),
    /** Null for the operator and the clock, and once the account is deleted. */
    actorId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** The runner, or the person made staff. */
    subjectId: uuid().references(() => users.id, { onDelete: 'set null' }),
    details: jsonb().$type<LogDetails>().notNull(),
  },
  table => [
    index().on(table.stationId, table.id),
    index().on(table.actorId),
    index().on(table.subjectId),
  ],
);
