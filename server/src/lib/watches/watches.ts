// A paired watch is a session with the watch's scope, and nothing more.
import { and, desc, eq } from 'drizzle-orm';
import { createOnce } from '../create-once.ts';
import { createdIds } from '../db/schema/created-ids.ts';
import { sessions } from '../db/schema/sessions.ts';
import type { Db } from '../db/types.ts';
import { ApiError, conflict, notFound } from '../errors.ts';
import { limitGuesses } from '../limits/guesses.ts';
import { scaledByAddress } from '../limits/rates.ts';
import type { Services } from '../services.ts';
import { lockUser } from '../users/users.ts';
import { findPairing, takePairing } from './pairings.ts';

const MAX_WATCHES = 10;
const GUESSES = { byUser: 5, byAddress: 30, windowS: 5 * 60 };

const watchOf = (userId: string) =>
  and(eq(sessions.userId, userId), eq(sessions.scope, 'watch'));

const unknownCode = () =>
  new ApiError(
    404,
    'unknown_watch_code',
    'No watch is showing that code. Check it, or get a new one on the watch.',
    { field: 'code' },
  );

export const listWatches = (db: Db, userId: string) =>
  db
    .select({
      id: sessions.id,
      pairedAt: sessions.createdAt,
      lastUsedAt: sessions.lastUsedAt,
    })
    .from(sessions)
    .where(watchOf(userId))
    .orderBy(desc(sessions.createdAt));

export async function pairWatch(
  { db, settings }: Services,
  { userId, address }: { userId: string; address: string },
  { id, code }: { id?: string; code: string },
) {
  // A resend's code is spent, and must not count as a wrong guess.
  const isResend =
    !!id && (await db.$count(createdIds, eq(createdIds.id, id))) > 0;
  if (!isResend) {
    const { byUser, byAddress, windowS } = GUESSES;
    const limits = [
      { key: ['watch code', userId], max: byUser, windowS },
      {
        key: ['watch code', address],
        max: scaledByAddress(settings, byAddress),
        windowS,
      },
    ];
    if (!(await limitGuesses(db, limits, () => findPairing(db, code))))
      throw unknownCode();
  }

  return createOnce(db, {
    id,
    kind: 'watch',
    creatorId: userId,
    async create(tx, id) {
      // The id's first owner has deleted their account since it was looked up.
      if (isResend) throw unknownCode();
      await lockUser(tx, userId);
      if ((await tx.$count(sessions, watchOf(userId))) >= MAX_WATCHES)
        throw conflict(
          'too_many_watches',
          `An account can have ${MAX_WATCHES} watches. Unpair one first.`,
          { most: MAX_WATCHES },
        );
      const pairing = await takePairing(tx, code);
      if (!pairing) throw unknownCode();
      await tx
        .insert(sessions)
        .values({ id, userId, scope: 'watch', tokenHash: pairing.tokenHash });
    },
    read: async (tx, id) =>
      (await listWatches(tx, userId)).find(watch => watch.id === id),
  });
}

export async function removeWatch(
  db: Db,
  userId: string,
  id: string,
): Promise<void> {
  const removed = await db
    .delete(sessions)
    .where(and(watchOf(userId), eq(sessions.id, id)))
    .returning({ id: sessions.id });
  if (removed.length === 0) throw notFound('watch');
}
