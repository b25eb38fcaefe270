import { dropLapsedPairings } from '../lib/watches/pairings.ts';
import type { Job } from './job.ts';

export const watchJobs: Job[] = [
  {
    name: 'drop lapsed watch codes',
    schedule: '*/5 * * * *',
    run: ({ db }) => dropLapsedPairings(db),
  },
];
