import { sweepPhotos } from '../lib/photos/removal.ts';
import type { Job } from './job.ts';

export const crewsJobs: Job[] = [
  { name: 'remove unused photos', schedule: '41 * * * *', run: sweepPhotos },
];
