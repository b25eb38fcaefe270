import type { Services } from '../lib/services.ts';

/** Timed work. Every process runs it, so it is idempotent or takes `tryLock`. */
export interface Job {
  name: string;
  /** A cron expression, in UTC. */
  schedule: string;
  run(services: Services): Promise<unknown>;
}
