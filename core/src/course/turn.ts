import { z } from 'zod';
import { latSchema, lngSchema } from '../geo/point.ts';

export const turnSchema = z.object({
  /** Its place among the course's turns, from 0. */
  index: z.int().min(0),
  lat: latSchema,
  lng: lngSchema,
  /** A turnaround is neither left nor right: it is `straight` with an angle near 180. */
  direction: z.enum(['left', 'right', 'straight']),
  distFromStartM: z.int().min(0),
  /** The change of bearing, positive to the right. */
  angleDeg: z.number().min(-180).max(180).optional(),
  /** The name of the way that the turn leads onto. */
  street: z.string().optional(),
});

export type Turn = z.infer<typeof turnSchema>;
