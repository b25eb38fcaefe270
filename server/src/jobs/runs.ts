import type { Job } from './job.ts';

export const runsJobs: Job[] = [];
