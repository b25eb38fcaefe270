import { projectFile } from '../project-files.ts';

export const migrationsFolder = projectFile('server/drizzle');
