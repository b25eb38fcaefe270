import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import { extract } from 'tar';
import manifest from '../../../package.json' with { type: 'json' };
import { openInMemory } from '../lib/db/embedded.ts';

export const postgresUrl = process.env.TEST_DATABASE_URL;

/** Creating a database takes seconds, and loading a dump of an empty one a fraction of that. */
async function emptyDumpFile() {
  const version = manifest.dependencies['@electric-sql/pglite'];
  const file = join(
    tmpdir(),
    `route-crew-${userInfo().uid}-pglite-${version}.tar`,
  );
  if (!existsSync(file)) {
    const client = await PGlite.create();
    const draft = `${file}.${randomUUID()}`;
    await writeFile(draft, await (await client.dumpDataDir('none')).bytes());
    await rename(draft, file);
    await client.close();
  }
  return file;
}

export const openTestPglite = async () =>
  openInMemory(new Blob([await readFile(await emptyDumpFile())]));

async function execute(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new, empty database on a PostgreSQL server. */
export async function createTestDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await execute(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => execute(serverUrl, `drop database ${name} with (force)`),
  };
}

/** The settings that say where a server's data is. */
export type Store = { DATA_DIR: string; DATABASE_URL?: string };

/** Puts an empty embedded database in a data folder, faster than a first start does. */
export async function fillDataDir(dataDir: string): Promise<void> {
  const cwd = join(dataDir, 'postgres');
  await mkdir(cwd);
  await extract({ file: await emptyDumpFile(), cwd });
}
