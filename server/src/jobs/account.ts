import { dropIdleSessions } from '../lib/auth/sessions.ts';
import type { Job } from './job.ts';

export const accountJobs: Job[] = [
  {
    name: 'drop idle sessions',
    schedule: '17 3 * * *',
    run: ({ db }) => dropIdleSessions(db),
  },
];
