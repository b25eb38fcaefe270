import { projectFile } from '../project-files.ts';

export const migrationsFolder = projectFile('server/drizzle');

/** Held by whoever changes the schema. */
export const MIGRATIONS_LOCK = 'migrations';
