import type {
  Message,
  Notification,
} from '@route-crew/core/account/notification';
import { subDays } from 'date-fns/subDays';
import { and, desc, eq, lt } from 'drizzle-orm';
import { z } from 'zod';
import { notifications } from '../db/schema/notifications.ts';
import type { Db, Tx } from '../db/types.ts';
import { readCursor, toPage, type PageQuery } from '../paging.ts';
import { announce, MAX_ANNOUNCED } from './push-gateway.ts';

const KEPT_DAYS = 90;

const toNotification = (
  row: typeof notifications.$inferSelect,
): Notification => ({
  ...row.details,
  id: row.id,
  kind: row.kind,
  flashRunId: row.flashRunId ?? undefined,
  createdAt: row.createdAt.toISOString(),
});

/** Puts a message in each user's inbox. Their open apps hear when the transaction commits. */
export async function notify(
  tx: Tx,
  userIds: string[],
  { kind, flashRunId, ...details }: Message,
): Promise<void> {
  const rows = [...new Set(userIds)].map(userId => ({
    userId,
    kind,
    flashRunId,
    details,
  }));
  for (let start = 0; start < rows.length; start += MAX_ANNOUNCED) {
    const added = await tx
      .insert(notifications)
      .values(rows.slice(start, start + MAX_ANNOUNCED))
      .returning({ id: notifications.id, userId: notifications.userId });
    await announce(tx, added);
  }
}

/** Newest first. */
export async function listNotifications(
  db: Db,
  userId: string,
  { cursor, limit }: PageQuery,
) {
  const before = readCursor(z.int().positive(), cursor);
  const rows = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        before ? lt(notifications.position, before) : undefined,
      ),
    )
    .orderBy(desc(notifications.position))
    .limit(limit + 1);
  const { items, nextCursor } = toPage(rows, limit, row => row.position);
  return { notifications: items.map(toNotification), nextCursor };
}

export async function findNotification(
  db: Db,
  id: string,
): Promise<Notification | undefined> {
  const [row] = await db
    .select()
    .from(notifications)
    .where(eq(notifications.id, id));
  return row && toNotification(row);
}

export async function dropOldNotifications(db: Db): Promise<void> {
  await db
    .delete(notifications)
    .where(lt(notifications.createdAt, subDays(new Date(), KEPT_DAYS)));
}
