import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, rename, writeFile } from 'node:fs/promises';
import { tmpdir, userInfo } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import pg from 'pg';
import manifest from '../../package.json' with { type: 'json' };
import { openInMemory } from '../lib/db/embedded.ts';

export const postgresUrl = process.env.TEST_DATABASE_URL;

/** Creating a database takes seconds, and loading a dump of an empty one a fraction of that. */
async function emptyDump() {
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
  return new Blob([await readFile(file)]);
}

export const openTestPglite = async () => openInMemory(await emptyDump());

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
