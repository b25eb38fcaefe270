import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

/** What a raw result has on both engines. Count changed rows with `.returning()`. */
type Result<Row> = { rows: Row[] };

interface Rows extends PgQueryResultHKT {
  type: Result<this['row']>;
}

/** The database, or a transaction on it. */
export type Db = PgDatabase<Rows>;

/** For steps that must be part of the caller's transaction. */
export type Tx = Parameters<Parameters<Db['transaction']>[0]>[0];

export interface Listener {
  onMessage(payload: string): void;
  /** The connection was lost and is back: messages may have been missed. */
  onGap?(): void;
}

/** One connection to a database as it is, not migrated. For backup and restore. */
export interface Connection {
  db: Db;
  close(): Promise<void>;
}

export interface Database {
  db: Db;
  /** Hears what any process `publish`es on a channel, until the database closes. */
  listen(channel: string, listener: Listener): Promise<void>;
  close(): Promise<void>;
}
