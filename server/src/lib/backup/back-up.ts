import { sql, type SQL } from 'drizzle-orm';
import { lockForSession } from '../db/locks.ts';
import { migrationsFolder } from '../db/migrations.ts';
import type { Db, Tx } from '../db/types.ts';
import { readPhotoFile } from '../photos/files.ts';
import { PHOTO_FILES_LOCK } from '../photos/removal.ts';
import { StartupError } from '../settings.ts';
import { commaList, readTables, type Column } from './catalogue.ts';
import {
  FORMAT,
  writeRecords,
  type BackupRecord,
  type Totals,
} from './format.ts';
import { countApplied, readMigrations } from './migrations.ts';

type Row = (string | null)[];
type Outcome = Totals & { missingPhotos: number };

/** A line or a track may run to megabytes. */
const batchSize = (columns: Column[]) =>
  columns.some(({ type }) => type === 'json' || type === 'bytea') ? 20 : 1000;

async function* batchesOf(tx: Tx, query: SQL, size: number) {
  await tx.execute(sql`declare backup no scroll cursor for ${query}`);
  for (;;) {
    const { rows } = await tx.execute<{ row: Row }>(
      sql.raw(`fetch ${size} from backup`),
    );
    if (rows.length === 0) break;
    yield rows.map(({ row }) => row);
  }
  await tx.execute(sql`close backup`);
}

async function lastMigration(tx: Tx): Promise<string> {
  const applied = await countApplied(tx);
  if (applied === 0) throw new StartupError('That database has no data.');
  const migration = readMigrations(migrationsFolder)[applied - 1];
  if (!migration)
    throw new StartupError('That database is of a later release than this.');
  return migration.tag;
}

async function* recordsOf(
  tx: Tx,
  dataDir: string,
  outcome: Outcome,
): AsyncGenerator<BackupRecord> {
  yield {
    is: 'header',
    format: FORMAT,
    migration: await lastMigration(tx),
    createdAt: new Date().toISOString(),
  };

  for (const [name, columns] of await readTables(tx)) {
    const names = columns.map(column => column.name);
    yield { is: 'table', name, columns: names };
    const texts = commaList(names.map(n => sql`${sql.identifier(n)}::text`));
    const query = sql`select json_build_array(${texts}) as row from ${sql.identifier(name)}`;
    for await (const rows of batchesOf(tx, query, batchSize(columns))) {
      outcome.rows += rows.length;
      yield { is: 'rows', rows };
    }
  }

  const kept = sql`select json_build_array(key) as row from photos where stored and owner_id is not null`;
  for await (const rows of batchesOf(tx, kept, 1000))
    for (const key of rows.flat() as string[]) {
      const jpeg = await readPhotoFile({ dataDir }, key);
      outcome[jpeg ? 'photos' : 'missingPhotos']++;
      if (jpeg) yield { is: 'photo', key, base64: jpeg.toString('base64') };
    }

  yield { is: 'end', rows: outcome.rows, photos: outcome.photos };
}

/** Writes the data as of one moment, while servers go on. `db` is one connection, to be closed afterwards. */
export async function backUp(
  db: Db,
  dataDir: string,
  file: string,
): Promise<Outcome> {
  const outcome = { rows: 0, photos: 0, missingPhotos: 0 };
  // Before the snapshot, which the transaction's first query takes.
  await lockForSession(db, PHOTO_FILES_LOCK);
  await db.transaction(
    async tx => {
      await tx.execute(sql`select set_config('datestyle', 'ISO', true),
        set_config('timezone', 'UTC', true), set_config('extra_float_digits', '3', true)`);
      await writeRecords(file, recordsOf(tx, dataDir, outcome));
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
  return outcome;
}
