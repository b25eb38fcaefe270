import { randomUUID } from 'node:crypto';
import { glob, mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Settings } from '../settings.ts';

type Place = Pick<Settings, 'dataDir'>;

/** `key` is a uuid. Its first two digits spread the files over 256 folders. */
export const fileOf = ({ dataDir }: Place, key: string) =>
  join(dataDir, 'photos', key.slice(0, 2), `${key}.jpg`);

/** Whole or not at all, on a full disk too. */
export async function writePhotoFile(place: Place, key: string, jpeg: Buffer) {
  const file = fileOf(place, key);
  const part = `${file}.${randomUUID()}.part`;
  await mkdir(dirname(file), { recursive: true });
  try {
    await writeFile(part, jpeg, { flush: true });
    await rename(part, file);
  } finally {
    await rm(part, { force: true });
  }
}

export const readPhotoFile = (place: Place, key: string) =>
  readFile(fileOf(place, key)).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
  });

export const removePhotoFile = (place: Place, key: string) =>
  rm(fileOf(place, key), { force: true });

/** Removes what a write left behind when its process was killed. */
export async function removePhotoParts(place: Place, key: string) {
  const cwd = dirname(fileOf(place, key));
  for await (const part of glob(`${key}.*.part`, { cwd }))
    await rm(join(cwd, part), { force: true });
}
