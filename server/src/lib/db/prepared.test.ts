import { eq, sql } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { useTestServer } from '../../testing/index.ts';
import { prepared } from './prepared.ts';
import { users } from './schema/users.ts';

const server = useTestServer();
const named = prepared('test_named', db =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.nickname, sql.placeholder('nickname'))),
);

test('a prepared query runs in the transaction that it is given, and never past it', async () => {
  expect(await named(server.db).execute({ nickname: 'Ann' })).toEqual([]);
  await server.db.transaction(async tx => {
    await tx.insert(users).values({ nickname: 'Ann' });
    expect(await named(tx).execute({ nickname: 'Ann' })).toHaveLength(1);
    expect(await named(tx).execute({ nickname: 'Bo' })).toEqual([]);
    expect(() => named(server.db)).toThrow('Inside a transaction');
  });
});
