import { and, eq, or } from 'drizzle-orm';
import { courses } from '../db/schema/courses.ts';
import { flashRuns } from '../db/schema/flash-runs.ts';
import type { Tx } from '../db/types.ts';

export const courseVisibleTo = (userId: string) =>
  or(eq(courses.visibility, 'public'), eq(courses.authorId, userId));

// A run is never refused for its references. Each is locked, so that it cannot go before the run is in.

export async function courseIdOrNull(
  tx: Tx,
  userId: string,
  id?: string | null,
) {
  if (!id) return null;
  const [course] = await tx
    .select({ id: courses.id })
    .from(courses)
    .where(and(eq(courses.id, id), courseVisibleTo(userId)))
    .for('key share');
  return course?.id ?? null;
}

export async function flashRunIdOrNull(
  tx: Tx,
  userId: string,
  id?: string | null,
) {
  if (!id) return null;
  const [flashRun] = await tx
    .select({ id: flashRuns.id })
    .from(flashRuns)
    .where(and(eq(flashRuns.id, id), eq(flashRuns.hostId, userId)))
    .for('key share');
  return flashRun?.id ?? null;
}
