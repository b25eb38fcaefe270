import type { Job } from './job.ts';

export const crewsJobs: Job[] = [];
