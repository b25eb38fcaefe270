import { and, eq, sql } from 'drizzle-orm';
import { prepared } from '../db/prepared.ts';
import { courseLines } from '../db/schema/course-lines.ts';
import { courseRatings } from '../db/schema/course-ratings.ts';
import { courseSaves } from '../db/schema/course-saves.ts';
import { courses } from '../db/schema/courses.ts';
import { users } from '../db/schema/users.ts';
import type { Db } from '../db/types.ts';
import { notFound } from '../errors.ts';
import type { Services } from '../services.ts';
import { spotsOfCourse } from '../spots/find.ts';
import {
  asked,
  askedCourse,
  ASKER,
  readableBy,
  type Viewer,
} from './access.ts';
import { shareUrl } from './links.ts';
import { hasRun } from './ratings.ts';
import { byAuthor, summaryColumns } from './summaries.ts';

const lineColumns = {
  polyline: courseLines.polyline,
  turns: courseLines.turns,
  elevations: courseLines.elevations,
  taps: courseLines.taps,
};
const itsLine = eq(courseLines.courseId, courses.id);

/** The stored course and its line, as of one moment, or a 404. */
export async function readCourseWithLine(db: Db, id: string, viewer: Viewer) {
  const [found] = await db
    .select({ course: courses, line: lineColumns })
    .from(courses)
    .innerJoin(courseLines, itsLine)
    .where(and(eq(courses.id, id), readableBy(viewer)));
  if (!found) throw notFound('course');
  return found;
}

const theirs = (table: typeof courseSaves | typeof courseRatings) =>
  sql`from ${table} where ${and(eq(table.courseId, courses.id), eq(table.userId, ASKER.userId))}`;

const detail = prepared('course_detail', db =>
  db
    .select({
      ...summaryColumns,
      ...lineColumns,
      saved: sql<boolean>`exists (select ${theirs(courseSaves)})`,
      myRating: sql<
        number | null
      >`(select ${courseRatings.stars} ${theirs(courseRatings)})`,
      hasRun: hasRun(ASKER.userId),
      description: courses.description,
      updatedAt: courses.updatedAt,
      secretKey: courses.secretKey,
    })
    .from(courses)
    .innerJoin(users, byAuthor)
    .innerJoin(courseLines, itsLine)
    .where(askedCourse),
);

/** A course as its detail screen shows it to one viewer, or a 404. */
export async function readDetail(
  { db, settings }: Pick<Services, 'db' | 'settings'>,
  id: string,
  viewer: Viewer,
) {
  const [found] = await detail(db).execute(asked(id, viewer));
  if (!found) throw notFound('course');

  const { secretKey, hasRun: ran, taps, ...course } = found;
  const mine = course.authorId === viewer.userId;
  const knownKey = mine || viewer.key === secretKey ? secretKey : null;
  const shareable =
    !course.hidden && (course.visibility === 'public' || knownKey !== null);
  return {
    ...course,
    ...(await spotsOfCourse(db, course)),
    taps: mine ? (taps ?? undefined) : undefined,
    canRate: ran && !mine,
    shareUrl: shareable ? shareUrl(settings, id, knownKey) : null,
  };
}

export type CourseDetail = Awaited<ReturnType<typeof readDetail>>;
