import { join } from 'node:path';

/** A file that ships with the server. The packed server sits in server/dist/lib/, as deep as this file. */
export const projectFile = (path: string): string =>
  join(import.meta.dirname, '../../..', path);
