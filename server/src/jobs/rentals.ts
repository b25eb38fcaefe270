import { expireDue } from '../lib/rentals/desk.ts';
import type { Job } from './job.ts';

export const rentalsJobs: Job[] = [
  {
    // Requests expire on the next look anyway. This spares that look the work.
    name: 'expire missed pick-ups',
    schedule: '* * * * *',
    run: ({ db }) => expireDue(db),
  },
];
