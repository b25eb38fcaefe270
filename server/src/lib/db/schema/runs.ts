import { index, integer, pgTable, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns.ts';
import { courses } from './courses.ts';
import { flashRuns } from './flash-runs.ts';
import { users } from './users.ts';

export const runs = pgTable(
  'runs',
  {
    id: primaryId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    courseId: uuid().references(() => courses.id, { onDelete: 'set null' }),
    flashRunId: uuid().references(() => flashRuns.id, { onDelete: 'set null' }),
    startedAt: instant().notNull(),
    endedAt: instant().notNull(),
    distanceM: integer().notNull(),
    durationS: integer().notNull(),
  },
  table => [
    index().on(table.userId, table.startedAt),
    index().on(table.courseId),
    index().on(table.flashRunId),
  ],
);
