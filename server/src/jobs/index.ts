import { schedule } from 'node-cron';
import type { Services } from '../lib/services.ts';
import { accountJobs } from './account.ts';
import { crewsJobs } from './crews.ts';
import { databaseJobs } from './database.ts';
import type { Job } from './job.ts';
import { rentalsJobs } from './rentals.ts';
import { watchJobs } from './watch.ts';

export const jobs: Job[] = [
  ...databaseJobs,
  ...accountJobs,
  ...rentalsJobs,
  ...crewsJobs,
  ...watchJobs,
];

/** Returns a function that stops the timers and waits for work in progress. */
export function startJobs(services: Services): () => Promise<void> {
  const running = new Map<Job, Promise<unknown>>();

  function begin(job: Job) {
    if (running.has(job)) return;
    const work = job
      .run(services)
      .catch(err =>
        services.logger.error({ err, job: job.name }, 'A job failed'),
      )
      .finally(() => running.delete(job));
    running.set(job, work);
  }

  const tasks = jobs.map(job =>
    schedule(job.schedule, () => begin(job), {
      timezone: 'UTC',
      suppressMissedWarning: true,
    }),
  );
  return async () => {
    await Promise.all(tasks.map(task => task.destroy()));
    await Promise.all(running.values());
  };
}
