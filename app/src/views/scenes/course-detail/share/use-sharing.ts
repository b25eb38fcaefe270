import type { CourseShape } from '@route-crew/core/course/trim';
import { courseToGpx } from '@route-crew/core/gpx/write-gpx';
import { useMutation } from '@tanstack/react-query';
import type { Course } from '~/hooks/use-course';
import { http } from '~/lib/react-query/api';
import type { Spot } from '~/lib/react-query/course-types';
import { saveOrShareFile } from '~/lib/save-or-share-file';

export type Way = 'link' | 'secret' | 'publish' | 'file';

interface Order {
  way: Way;
  trimmed: CourseShape<Spot> | null;
}

/** Makes a course ready to leave in one way. Resolves to its link, or null once a file has gone. */
export const useSharing = (course: Course) =>
  useMutation({
    async mutationFn({ way, trimmed }: Order): Promise<string | null> {
      if (way === 'file') {
        const text = courseToGpx({ ...course, ...trimmed });
        await saveOrShareFile({ name: course.title, format: 'gpx', text });
        return null;
      }
      const params = { path: { id: course.id } };
      let { shareUrl } = course;
      // The trim is saved with or before what opens the course, so the whole line is never out.
      if (trimmed || way === 'publish') {
        const body = {
          ...trimmed,
          ...(way === 'publish' && { visibility: 'public' as const }),
        };
        shareUrl = (await http.PATCH('/courses/{id}', { params, body })).data!
          .shareUrl;
      }
      if (way !== 'secret') return shareUrl;
      return (await http.PUT('/courses/{id}/secret-link', { params, body: {} }))
        .data!.url;
    },
  });
