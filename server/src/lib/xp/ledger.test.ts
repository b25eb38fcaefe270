import { randomUUID } from 'node:crypto';
import { tierFor } from '@route-crew/core/xp/tiers';
import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { atOnce, useTestServer } from '../../testing/index.ts';
import { users } from '../db/schema/users.ts';
import { getUser } from '../users/users.ts';
import { grantXp, reverseXp, voidXp } from './ledger.ts';

const server = useTestServer();
const newUserId = async () =>
  (await server.db.insert(users).values({}).returning())[0].id;

test('XP and tier match the ledger after any grants, reversals and voids', async () => {
  const step = fc.record({
    action: fc.constantFrom('grant', 'grant', 'reverse', 'void'),
    item: fc.nat(3),
    amount: fc.constantFrom(10, 990, 1000, 4000, 10_000),
  });
  await fc.assert(
    fc.asyncProperty(fc.array(step, { maxLength: 12 }), async steps => {
      const userId = await newUserId();
      const refIds = Array.from({ length: 4 }, () => randomUUID());
      const earned = new Map<number, number>();
      for (const { action, item, amount } of steps) {
        const change = {
          grant: grantXp,
          reverse: reverseXp,
          void: tx => voidXp(tx, userId),
        }[action];
        await server.db.transaction(tx =>
          change(tx, {
            userId,
            reason: 'distance',
            refId: refIds[item],
            amount,
          }),
        );
        if (action === 'grant' && !earned.has(item)) earned.set(item, amount);
        if (action === 'reverse') earned.delete(item);
        if (action === 'void')
          for (const key of earned.keys()) earned.set(key, 0);
        const xp = earned.values().reduce((a, b) => a + b, 0);
        expect(await getUser(server.db, userId)).toMatchObject({
          xp,
          tier: tierFor(xp),
        });
      }
    }),
    { numRuns: 40 },
  );
});

test('simultaneous grants and reversals each count once', async () => {
  const userId = await newUserId();
  const items = Array.from(
    { length: 5 },
    () =>
      ({ userId, reason: 'course', refId: randomUUID(), amount: 50 }) as const,
  );
  await atOnce(30, i => server.db.transaction(tx => grantXp(tx, items[i % 5])));
  await atOnce(30, i =>
    server.db.transaction(tx => reverseXp(tx, items[i % 2])),
  );
  expect((await getUser(server.db, userId)).xp).toBe(150);
});
