import type { RunInput } from '@route-crew/core/run/run';
import { and, eq, isNull } from 'drizzle-orm';
import { readableBy } from '../courses/access.ts';
import { activeIn } from '../crews/membership.ts';
import { courses } from '../db/schema/courses.ts';
import { flashRuns } from '../db/schema/flash-runs.ts';
import type { Tx } from '../db/types.ts';

// A run is never refused for its references. Each is locked, so that it cannot go before the run is in.

export async function courseReference(
  tx: Tx,
  userId: string,
  { courseId, courseKey }: RunInput,
) {
  const none = { courseId: null, courseKey: null };
  if (!courseId) return none;
  const [course] = await tx
    .select({ secretKey: courses.secretKey })
    .from(courses)
    .where(
      and(
        eq(courses.id, courseId),
        readableBy({ userId, key: courseKey ?? undefined }),
      ),
    )
    .for('key share', { of: courses });
  if (!course) return none;
  return {
    courseId,
    courseKey: course.secretKey === courseKey ? courseKey : null,
  };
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
    .where(
      and(
        eq(flashRuns.id, id),
        isNull(flashRuns.cancelledAt),
        activeIn(flashRuns.crewId, userId),
      ),
    )
    .for('key share', { of: flashRuns });
  return flashRun?.id ?? null;
}
