import type { components } from './schema';

export type CourseSummary = components['schemas']['CourseSummary'];
export type Spot = components['schemas']['Spot'];
