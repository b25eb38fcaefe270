import { latLngSchema } from '@route-crew/core/geo/point';
import { z } from 'zod';

export const idInput = z.guid().toLowerCase();
export const byId = z.object({ id: idInput });
export const byCrewId = z.object({ crewId: idInput });

/** Null when there is none, or when it is no longer the reader's to see. */
export const attachedCourseOutput = z
  .object({
    id: z.guid(),
    title: z.string(),
    distanceM: z.int(),
    thumbnail: z.array(latLngSchema),
  })
  .nullable();
