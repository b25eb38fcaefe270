import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { sharedWithCrewOf } from '../crews/course-access.ts';
import { courseSaves } from '../db/schema/course-saves.ts';
import { courses, type CourseRow } from '../db/schema/courses.ts';
import type { Db, Tx } from '../db/types.ts';
import { forbidden, notFound } from '../errors.ts';
import { lockUser } from '../users/users.ts';

export interface Viewer {
  userId?: string | undefined;
  /** From a secret link. */
  key?: string | undefined;
}

const savedFromLink = (userId: string) => sql`exists (
  select from ${courseSaves} where ${and(
    eq(courseSaves.courseId, courses.id),
    eq(courseSaves.userId, userId),
    eq(courseSaves.secretKey, courses.secretKey),
  )})`;

/** The one rule of who may read a course, as a condition on `courses`. */
export function readableBy({ userId, key }: Viewer): SQL {
  const shared = or(
    eq(courses.visibility, 'public'),
    key ? eq(courses.secretKey, key) : undefined,
    userId ? savedFromLink(userId) : undefined,
    userId ? sharedWithCrewOf(userId) : undefined,
  );
  return sql`(${or(
    userId ? eq(courses.authorId, userId) : undefined,
    and(isNull(courses.hiddenAt), shared),
  )})`;
}

/** The course without its line, or nothing if it is absent or not the viewer's to see. */
export async function readableCourse(
  db: Db,
  id: string,
  viewer: Viewer,
): Promise<CourseRow | undefined> {
  const [course] = await db
    .select()
    .from(courses)
    .where(and(eq(courses.id, id), readableBy(viewer)));
  return course;
}

/** The same, or a 404. */
export async function requireCourse(db: Db, id: string, viewer: Viewer) {
  const course = await readableCourse(db, id, viewer);
  if (!course) throw notFound('course');
  return course;
}

/** The user's own course. */
export async function ownCourse(db: Db, id: string, userId: string) {
  const course = await requireCourse(db, id, { userId });
  if (course.authorId !== userId)
    throw forbidden('Only its author can change a course.');
  return course;
}

/** The same, for changing. Whatever changes a course holds its author's lock. */
export async function lockOwnCourse(tx: Tx, id: string, userId: string) {
  await lockUser(tx, userId);
  return ownCourse(tx, id, userId);
}
