import type { Database, Db } from './db/types.ts';
import type { Logger } from './logger.ts';
import type { Settings } from './settings.ts';

/** What endpoints, jobs and sample content work with. Each server has its own. */
export interface Services {
  db: Db;
  listen: Database['listen'];
  settings: Settings;
  logger: Logger;
  // Path data: `paths` is declared here.
}

export async function createServices(
  settings: Settings,
  logger: Logger,
  { db, listen }: Database,
): Promise<Services> {
  // Path data: `paths` is loaded here.
  return { db, listen, settings, logger };
}
