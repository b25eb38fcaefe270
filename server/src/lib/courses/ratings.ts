import { and, eq, sql } from 'drizzle-orm';
import { onlyRow } from '../db/rows.ts';
import { courseRatings } from '../db/schema/course-ratings.ts';
import { courses } from '../db/schema/courses.ts';
import { runs } from '../db/schema/runs.ts';
import type { Db } from '../db/types.ts';
import { forbidden } from '../errors.ts';
import { requireCourse, type Value, type Viewer } from './access.ts';
import { selectSummaries } from './summaries.ts';

/** A condition on `courses`. */
export const hasRun = (userId: Value) =>
  sql<boolean>`exists (select from ${runs} where ${and(eq(runs.courseId, courses.id), eq(runs.userId, userId))})`;

/** Gives or changes the runner's one rating, and answers with the new average. */
export async function rateCourse(
  db: Db,
  courseId: string,
  viewer: Viewer & { userId: string },
  stars: number,
) {
  const { userId } = viewer;
  const course = await requireCourse(db, courseId, viewer);
  const itself = eq(courses.id, courseId);
  if (course.authorId === userId)
    throw forbidden('You cannot rate your own course.', 'own_course');
  if ((await db.$count(courses, and(itself, hasRun(userId)))) === 0)
    throw forbidden('Run this course before you rate it.', 'not_run');
  return db.transaction(async tx => {
    await tx
      .insert(courseRatings)
      .values({ courseId, userId, stars })
      .onConflictDoUpdate({
        target: [courseRatings.courseId, courseRatings.userId],
        set: { stars },
      });
    return {
      ...onlyRow(await selectSummaries(tx).where(itself)),
      myRating: stars,
    };
  });
}
