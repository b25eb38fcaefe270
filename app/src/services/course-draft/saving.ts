import type { CourseInput } from '@route-crew/core/course/course';
import { randomUUID } from 'expo-crypto';
import { http } from '~/lib/react-query/api';
import { readDraft } from '~/store/course-drafts';
import { changeDraft } from './editing';

/** With no visibility, a new course is private and a saved one stays as it is. */
export type CourseToSave = Omit<CourseInput, 'id' | 'visibility'> &
  Partial<Pick<CourseInput, 'visibility'>>;

/** Resolves to the course's id. The draft is kept either way. */
export async function saveDraft(
  key: string,
  course: CourseToSave,
): Promise<string> {
  const { id, onServer } = readDraft(key)!;
  if (onServer !== 'yes') {
    await changeDraft(key, () => ({ onServer: 'sent' }));
    await http.POST('/courses', {
      body: { ...course, id, visibility: course.visibility ?? 'private' },
    });
  }
  // If an earlier try did arrive, the server has answered with that, and lacks what was edited since.
  if (onServer !== 'no')
    await http.PATCH('/courses/{id}', {
      params: { path: { id } },
      body: course,
    });
  return id;
}

/** For a course that was deleted while it was being edited: the next save makes a new one. */
export const detachDraft = (key: string) =>
  changeDraft(key, () => ({ id: randomUUID(), onServer: 'no' }));
