import type { XpReason } from '@route-crew/core/xp/amounts';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { users } from '../db/schema/users.ts';
import { xpEvents } from '../db/schema/xp-events.ts';
import type { Tx } from '../db/types.ts';
import { lockUser } from '../users/users.ts';

interface Grant {
  userId: string;
  reason: XpReason;
  /** The run, course or spot. */
  refId: string;
  amount: number;
}

const addXp = (tx: Tx, userId: string, amount: number) =>
  tx
    .update(users)
    .set({ xp: sql`${users.xp} + ${amount}` })
    .where(eq(users.id, userId));

/** Grants XP once for each item. Returns what was added: 0 if the item has earned before. */
export async function grantXp(tx: Tx, grant: Grant): Promise<number> {
  if (grant.amount === 0) return 0;
  await lockUser(tx, grant.userId);
  const [event] = await tx
    .insert(xpEvents)
    .values(grant)
    .onConflictDoNothing()
    .returning();
  if (!event) return 0;
  await addXp(tx, grant.userId, grant.amount);
  return grant.amount;
}

/** Takes back whatever these items earned, and returns it. They can then earn again. */
export async function reverseXp(
  tx: Tx,
  {
    userId,
    reason,
    refId,
  }: { userId: string; reason: XpReason; refId: string | string[] },
): Promise<number> {
  await lockUser(tx, userId);
  const events = await tx
    .delete(xpEvents)
    .where(
      and(
        eq(xpEvents.userId, userId),
        eq(xpEvents.reason, reason),
        inArray(xpEvents.refId, [refId].flat()),
      ),
    )
    .returning({ amount: xpEvents.amount });
  const amount = events.reduce((sum, event) => sum + event.amount, 0);
  if (amount > 0) await addXp(tx, userId, -amount);
  return amount;
}

/** Zeroes all that a user has earned. The events stay, so that deleting an item takes no more. */
export async function voidXp(tx: Tx, userId: string): Promise<void> {
  await lockUser(tx, userId);
  await tx
    .update(xpEvents)
    .set({ amount: 0 })
    .where(eq(xpEvents.userId, userId));
  await tx.update(users).set({ xp: 0 }).where(eq(users.id, userId));
}
