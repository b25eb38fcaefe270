import { isDeepStrictEqual } from 'node:util';
import type { CourseChange, CourseInput } from '@route-crew/core/course/course';
import { eq } from 'drizzle-orm';
import { createOnce } from '../create-once.ts';
import { withdrawFromCrews } from '../crews/attached-courses.ts';
import { onlyRow } from '../db/rows.ts';
import { courseLines } from '../db/schema/course-lines.ts';
import { courses } from '../db/schema/courses.ts';
import type { Db } from '../db/types.ts';
import { conflict } from '../errors.ts';
import type { Services } from '../services.ts';
import { setCourseSpots } from '../spots/course-spots.ts';
import { lockOwnCourse, ownCourse, readableCourse } from './access.ts';
import { readCourseWithLine, readDetail } from './detail.ts';
import { followChange } from './listing.ts';
import { searchColumns } from './search.ts';
import { deriveShape, type SentLine } from './shape.ts';

export async function createCourse(
  services: Services,
  userId: string,
  input: CourseInput,
) {
  const { db, paths } = services;
  const shape = await deriveShape(paths, input);
  const { title, description, visibility, source, surface } = input;
  const id = await createOnce(db, {
    id: input.id,
    kind: 'course',
    creatorId: userId,
    async create(tx, id) {
      const course = onlyRow(
        await tx
          .insert(courses)
          .values({
            id,
            authorId: userId,
            title,
            description,
            visibility,
            source,
            surface: surface ?? shape.surface,
            surfaceChosen: surface !== undefined,
            ...searchColumns(title),
            ...shape.columns,
          })
          .returning(),
      );
      await tx.insert(courseLines).values({ courseId: id, ...shape.line });
      if (input.spots?.length) await setCourseSpots(tx, course, input.spots);
      await followChange(tx, null, course);
    },
    read: async (tx, id) => (await readableCourse(tx, id, { userId }))?.id,
  });
  return readDetail(services, id, { userId });
}

export async function changeCourse(
  services: Services,
  userId: string,
  id: string,
  change: CourseChange,
) {
  const { db, paths } = services;
  await ownCourse(db, id, userId);
  const { polyline, title, description, visibility, source, surface } = change;
  const shape =
    polyline &&
    (await deriveShape(
      paths,
      await keepingUnsent(db, userId, id, { ...change, polyline }),
    ));

  await db.transaction(async tx => {
    const before = await lockOwnCourse(tx, id, userId);
    const publishes = visibility === 'public' && before.visibility !== 'public';
    if (publishes && before.hiddenAt)
      throw conflict('course_hidden', 'The operator has hidden this course.');
    const after = onlyRow(
      await tx
        .update(courses)
        .set({
          title,
          description,
          visibility,
          source,
          surface:
            surface ?? (before.surfaceChosen ? undefined : shape?.surface),
          surfaceChosen: before.surfaceChosen || surface !== undefined,
          // So that going private again shuts out everyone.
          secretKey: publishes ? null : undefined,
          // Pictures are kept by this time, so it moves on even within a millisecond.
          updatedAt: new Date(
            Math.max(Date.now(), before.updatedAt.getTime() + 1),
          ),
          ...(title && searchColumns(title)),
          ...shape?.columns,
        })
        .where(eq(courses.id, id))
        .returning(),
    );
    if (shape)
      await tx
        .update(courseLines)
        .set(shape.line)
        .where(eq(courseLines.courseId, id));
    if (change.spots) await setCourseSpots(tx, after, change.spots);
    if (before.visibility === 'public' && after.visibility === 'private')
      await withdrawFromCrews(tx, after);
    await followChange(tx, before, after);
  });
  return readDetail(services, id, { userId });
}

/** Sending the same line again does not lose its heights and taps. */
async function keepingUnsent(
  db: Db,
  userId: string,
  id: string,
  sent: SentLine,
): Promise<SentLine> {
  if (sent.elevations !== undefined && sent.taps !== undefined) return sent;
  const { line: stored } = await readCourseWithLine(db, id, { userId });
  return isDeepStrictEqual(stored.polyline, sent.polyline)
    ? { ...stored, ...sent }
    : sent;
}

export const deleteCourse = (db: Db, userId: string, id: string) =>
  db.transaction(async tx => {
    const course = await lockOwnCourse(tx, id, userId);
    await setCourseSpots(tx, course, []);
    await tx.delete(courses).where(eq(courses.id, id));
    await followChange(tx, course, null);
  });
