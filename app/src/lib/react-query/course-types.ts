import type { components } from './schema';

export type CourseSummary = components['schemas']['CourseSummary'];
export type Spot = components['schemas']['Spot'];

/** The API client's types widen each `[lat, lng]` to `number[]`. */
export const summariesIn = (reply: {
  courses: (Omit<CourseSummary, 'thumbnail'> & { thumbnail: number[][] })[];
}) => reply.courses as CourseSummary[];
