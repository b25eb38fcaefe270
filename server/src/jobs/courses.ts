import type { Job } from './job.ts';

export const coursesJobs: Job[] = [];
