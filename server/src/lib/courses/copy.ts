import { randomUUID } from 'node:crypto';
import { toPoint } from '@route-crew/core/geo/point';
import { createOnce } from '../create-once.ts';
import { courseLines } from '../db/schema/course-lines.ts';
import { courses } from '../db/schema/courses.ts';
import type { Services } from '../services.ts';
import { ownSpotsOf } from '../spots/find.ts';
import { insertSpots } from '../spots/write.ts';
import { readableCourse } from './access.ts';
import { readCourseWithLine, readDetail } from './detail.ts';

/** Makes the user a private copy. Its spots were found by someone else, so they earn no XP. */
export async function copyCourse(
  services: Services,
  userId: string,
  {
    id,
    courseId,
    key,
  }: { id?: string | undefined; courseId: string; key?: string | undefined },
) {
  const copyId = await createOnce(services.db, {
    id,
    kind: 'course',
    creatorId: userId,
    async create(tx, id) {
      const { course, line } = await readCourseWithLine(tx, courseId, {
        userId,
        key,
      });
      const { listed: _listed, ...original } = course;
      const now = new Date();
      await tx.insert(courses).values({
        ...original,
        authorId: userId,
        createdAt: now,
        id,
        visibility: 'private',
        secretKey: null,
        updatedAt: now,
      });
      await tx.insert(courseLines).values({
        ...line,
        courseId: id,
        // Where the author's finger fell is theirs alone; its point of the line is not.
        taps: line.taps?.map(tap => ({
          ...tap,
          ...toPoint(line.polyline[tap.index]!),
        })),
      });
      const theirs = await ownSpotsOf(tx, courseId);
      await insertSpots(
        tx,
        userId,
        theirs.map(spot => ({ ...spot, id: randomUUID(), courseId: id })),
      );
    },
    read: async (tx, id) => (await readableCourse(tx, id, { userId }))?.id,
  });
  return readDetail(services, copyId, { userId });
}
