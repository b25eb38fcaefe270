import type { Db } from './types.ts';

/**
 * For a query that most requests run: its SQL is built once, and PostgreSQL plans it once a
 * connection. Both cost more than a lookup by key. Its values are `sql.placeholder`s.
 */
export function prepared<Query>(
  name: string,
  build: (db: Db) => { prepare(name: string): Query },
): (db: Db) => Query {
  // A transaction has a session of its own.
  const bySession = new WeakMap<object, Query>();
  return db => {
    const { session } = db._;
    const query = bySession.get(session) ?? build(db).prepare(name);
    bySession.set(session, query);
    return query;
  };
}
