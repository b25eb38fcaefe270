import type { Job } from './job.ts';

export const bodyJobs: Job[] = [];
