import { addDays } from 'date-fns/addDays';
import { startOfHour } from 'date-fns/startOfHour';
import { eq } from 'drizzle-orm';
import { createCrew } from '../crews/crews.ts';
import { joinCrew } from '../crews/members.ts';
import { courses } from '../db/schema/courses.ts';
import { addComment } from '../feed/comments.ts';
import { createPost } from '../feed/posts.ts';
import { openFlashRun } from '../flash-runs/changes.ts';
import type { AddSamples } from './context.ts';

export const addCrewsSamples: AddSamples = async ({
  services: { db, paths },
  runner,
  staff,
}) => {
  const area = paths.coverage.centre;
  const { id: crewId } = await createCrew(db, runner.id, {
    name: 'Sample crew',
    area,
    joinMode: 'open',
  });
  await joinCrew(db, crewId, staff.id);

  const [course] = await db
    .select()
    .from(courses)
    .where(eq(courses.listed, true))
    .orderBy(courses.distanceM)
    .limit(1);
  const post = await createPost(db, runner.id, {
    crewId,
    text: 'Sample post: welcome! We run at a talking pace, and nobody is left behind.',
    photoKeys: [],
    courseId: course?.id,
  });
  await addComment(db, staff.id, {
    postId: post.id,
    text: 'Sample comment: see you at the start.',
  });
  await openFlashRun(db, staff.id, {
    crewId,
    title: 'Sample flash run',
    startsAt: startOfHour(addDays(new Date(), 2)).toISOString(),
    meetLat: course?.startLat ?? area.lat,
    meetLng: course?.startLng ?? area.lng,
    courseId: course?.id,
    paceSPerKm: 360,
    cap: 8,
  });
};
