import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTestPglite } from '../../testing/database.ts';

test('a clock that is set back a year gives no timer more than it can wait', async () => {
  const { db, close } = await openTestPglite();
  const timers = vi.spyOn(globalThis, 'setTimeout');
  onTestFinished(async () => {
    vi.useRealTimers();
    timers.mockRestore();
    await close();
  });

  await db.execute(sql`set statement_timeout = 50`);
  await db.execute(sql`select 1`);
  await db.execute(sql`set statement_timeout = 0`);
  await db.execute(sql`select count(*) from users`);
  vi.setSystemTime(Date.now() - 365 * 86_400_000);
  await vi.waitUntil(
    () => timers.mock.calls.some(([, ms]) => ms > 86_400_000),
    15_000,
  );

  expect(Math.max(...timers.mock.calls.map(([, ms]) => ms ?? 0))).toBe(
    2 ** 31 - 1,
  );
});
