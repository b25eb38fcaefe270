// Drizzle's migrator goes only to the last migration, in a transaction of its own.
// A restore must stop at the backup's, so it keeps the same records itself.
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { readMigrationFiles, type MigrationMeta } from 'drizzle-orm/migrator';
import type { Db } from '../db/types.ts';

export type Migration = MigrationMeta & { tag: string };

export function readMigrations(migrationsFolder: string): Migration[] {
  const journal = join(migrationsFolder, 'meta/_journal.json');
  const { entries } = JSON.parse(readFileSync(journal, 'utf8'));
  return readMigrationFiles({ migrationsFolder }).map((migration, index) => ({
    ...migration,
    tag: entries[index].tag,
  }));
}

export async function countApplied(db: Db): Promise<number> {
  const { rows: found } = await db.execute(
    sql`select 1 where to_regclass('drizzle.__drizzle_migrations') is not null`,
  );
  if (found.length === 0) return 0;
  const { rows } = await db.execute(
    sql`select id from drizzle.__drizzle_migrations`,
  );
  return rows.length;
}

export async function apply(db: Db, migrations: Migration[]): Promise<void> {
  await db.execute(sql`create schema if not exists drizzle`);
  await db.execute(sql`create table if not exists drizzle.__drizzle_migrations
    (id serial primary key, hash text not null, created_at bigint)`);
  for (const { sql: statements, hash, folderMillis } of migrations) {
    for (const statement of statements) await db.execute(sql.raw(statement));
    await db.execute(sql`insert into drizzle.__drizzle_migrations
      (hash, created_at) values (${hash}, ${folderMillis})`);
  }
}
