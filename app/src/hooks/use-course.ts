import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSelector } from 'react-redux';
import { api } from '~/lib/react-query/api';
import { hasStatus } from '~/lib/react-query/api-error';
import {
  dropKeptCourse,
  keepOpenedCourse,
  mirrorSavedCourses,
  MOST_SAVED_KEPT,
  readKeptCourse,
  type Course,
} from '~/services/course-cache';
import { keptCourses, type CourseSummary } from '~/store/kept-courses';
import { useUser } from './use-user';

export type { Course };

/** A course from the server, or from the device until the server answers. */
export function useCourse(id: string, key?: string) {
  // Its screen outlasts a session, and an emptied cache redraws nothing by itself.
  useUser();
  const {
    data: fetched,
    error,
    refetch,
  } = api.useQuery('get', '/courses/{id}', {
    params: { path: { id }, query: { key } },
  });
  const copy = useQuery({
    queryKey: ['kept-course', id],
    queryFn: () => readKeptCourse(id),
    enabled: !fetched,
    gcTime: 0,
  });
  const isGone = hasStatus(error, 404);

  useEffect(() => {
    if (isGone) void dropKeptCourse(id);
    else if (fetched) void keepOpenedCourse(fetched);
  }, [id, fetched, isGone]);

  const data = isGone ? undefined : (fetched ?? copy.data ?? undefined);
  return { data, error, refetch, isOfflineCopy: !!error && !!data && !fetched };
}

/** The saved courses that open with no network, latest save first. */
export const useKeptSavedCourses = (): CourseSummary[] =>
  useSelector(keptCourses.select).saved;

/** Keeps the saved courses on the device. Every save refreshes its query. */
export function useSavedCoursesMirror(): void {
  const enabled = useUser() !== null;
  const { data, dataUpdatedAt } = api.useQuery(
    'get',
    '/me/saved-courses',
    { params: { query: { limit: MOST_SAVED_KEPT } } },
    { enabled },
  );
  useEffect(() => {
    if (enabled && data) void mirrorSavedCourses(data.courses);
  }, [enabled, data, dataUpdatedAt]);
}
