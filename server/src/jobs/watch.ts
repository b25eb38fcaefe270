import type { Job } from './job.ts';

export const watchJobs: Job[] = [];
