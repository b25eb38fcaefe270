import type { Job } from './job.ts';

export const rentalsJobs: Job[] = [];
