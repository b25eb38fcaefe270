// The schema is read from the database, since a backup's may be older than the code's.
import { sql, type SQL } from 'drizzle-orm';
import type { Db } from '../db/types.ts';

export interface Column {
  name: string;
  type: string;
  sequence: string | null;
}

/** Each table's columns, but for the generated ones. An extension's tables are not ours. */
export async function readTables(db: Db): Promise<Map<string, Column[]>> {
  const { rows } = await db.execute<{ name: string; columns: Column[] }>(sql`
    select relname as name, json_agg(json_build_object(
      'name', attname,
      'type', format_type(atttypid, atttypmod),
      'sequence', pg_get_serial_sequence(attrelid::regclass::text, attname)
    ) order by attnum) as columns
    from pg_class join pg_attribute on attrelid = pg_class.oid
    where relnamespace = 'public'::regnamespace and relkind = 'r'
      and attnum > 0 and not attisdropped and attgenerated = ''
      and not exists (select from pg_depend where objid = pg_class.oid and deptype = 'e')
    group by relname order by relname`);
  return new Map(rows.map(({ name, columns }) => [name, columns]));
}

export const commaList = (items: SQL[]) => sql.join(items, sql`, `);

/** Drops every foreign key, so that tables load in any order. What it returns puts them back, which checks them. */
export async function liftForeignKeys(db: Db): Promise<() => Promise<void>> {
  const { rows } = await db.execute<{ drop: string; add: string }>(sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as drop,
      format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
    from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace order by oid`);
  for (const { drop } of rows) await db.execute(sql.raw(drop));
  return async () => {
    for (const { add } of rows) await db.execute(sql.raw(add));
  };
}
