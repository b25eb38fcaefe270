import { randomUUID } from 'node:crypto';
import { eq, sql } from 'drizzle-orm';
import { pgTable } from 'drizzle-orm/pg-core';
import { beforeAll, describe, expect, test } from 'vitest';
import { jobs } from '../jobs/index.ts';
import { atOnce, useTestServer } from '../testing/index.ts';
import { createOnce } from './create-once.ts';
import { instantNow, primaryId } from './db/columns.ts';
import { pageByTime } from './paging.ts';

const notes = pgTable('notes', { id: primaryId(), at: instantNow() });
const server = useTestServer();
beforeAll(() =>
  server.db.execute(
    sql`create table notes (id uuid primary key default gen_random_uuid(), at timestamptz(3))`,
  ),
);

describe('a client-made id', () => {
  const create = (id, creatorId, changes = {}) =>
    createOnce(server.db, {
      id,
      creatorId,
      kind: 'note',
      create: (tx, id) => tx.insert(notes).values({ id }),
      read: async (tx, id) =>
        (await tx.select().from(notes).where(eq(notes.id, id)))[0],
      ...changes,
    });

  test('gives its creator the first result, even at once or in capitals', async () => {
    const [ann, id] = [await server.signUp(), randomUUID()];
    const results = await atOnce(20, i =>
      create(i % 2 ? id : id.toUpperCase(), ann.id),
    );
    expect(results).toEqual(Array(20).fill({ id, at: results[0].at }));
  });

  test('is a conflict for anyone else, for another kind, and after deletion', async () => {
    const [ann, bob] = [await server.signUp(), await server.signUp()];
    const { id } = await create(undefined, ann.id);
    await expect(create(id, bob.id)).rejects.toMatchObject({
      status: 409,
      code: 'id_taken',
    });
    await expect(create(id, ann.id, { kind: 'run' })).rejects.toMatchObject({
      code: 'id_taken',
    });
    await server.db.delete(notes).where(eq(notes.id, id));
    await expect(create(id, ann.id)).rejects.toMatchObject({
      status: 409,
      code: 'deleted',
    });
  });

  test('is still free after a refusal', async () => {
    const id = randomUUID();
    await expect(
      create(id, null, { create: () => Promise.reject(new Error('no')) }),
    ).rejects.toThrow('no');
    expect((await create(id, null)).id).toBe(id);
  });
});

describe('paging by time', () => {
  test.each(['newest', 'oldest'] as const)(
    'gives every row once, %s first, through ties',
    async first => {
      await server.db.delete(notes);
      await server.db
        .insert(notes)
        .values(
          Array.from({ length: 21 }, (_, i) => ({ at: new Date(i % 4) })),
        );
      const seen = [];
      for (let cursor: string | null = '0'; cursor;) {
        const page = pageByTime(
          notes.at,
          notes.id,
          { cursor, limit: 3 },
          first,
        );
        const rows = await server.db
          .select()
          .from(notes)
          .where(page.where)
          .orderBy(...page.orderBy)
          .limit(page.limit);
        const { items, nextCursor } = page.cut(rows, note => [
          note.at,
          note.id,
        ]);
        expect(items).toHaveLength(3);
        seen.push(...items);
        cursor = nextCursor;
      }
      const times = seen.map(note => +note.at);
      expect(new Set(seen.map(note => note.id)).size).toBe(21);
      expect(first === 'oldest' ? times : times.toReversed()).toEqual(
        times.toSorted(),
      );
    },
  );

  test.each(['nonsense', 'WzEsMl0'])('refuses the cursor %s', cursor => {
    expect(() => pageByTime(notes.at, notes.id, { cursor, limit: 3 })).toThrow(
      'cursor',
    );
  });
});

describe('the database', () => {
  test('refuses its outer handle inside a transaction, and only there', async () => {
    const { db } = server;
    await expect(db.transaction(() => db.select().from(notes))).rejects.toThrow(
      'use its `tx`',
    );
    const later = Promise.withResolvers();
    await db.transaction(
      async () =>
        void setTimeout(() =>
          later.resolve((async () => db.execute(sql`select count(*) as n`))()),
        ),
    );
    expect((await later.promise).rows).toEqual([{ n: 1 }]);
  });

  test('runs a transaction again when it loses a deadlock', async () => {
    let tries = 0;
    await server.db.transaction(async tx => {
      if (++tries === 1)
        await tx.execute(sql`do $$ begin raise deadlock_detected; end $$`);
    });
    expect(tries).toBe(2);
  });

  test('takes every timed job, and keeps what is live', async () => {
    const ann = await server.signUp();
    for (const job of jobs) await job.run(server.services);
    expect((await ann.get('/me')).status).toBe(200);
  });
});
