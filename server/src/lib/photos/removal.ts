import { millisecondsInDay } from 'date-fns/constants';
import { and, inArray, isNull, lt, type SQL } from 'drizzle-orm';
import { isUnlocked } from '../db/locks.ts';
import { photos } from '../db/schema/photos.ts';
import type { Db } from '../db/types.ts';
import type { Services } from '../services.ts';
import { removePhotoFile, removePhotoParts } from './files.ts';

const BATCH = 500;

/** A backup holds this, so that no file of its snapshot goes before it is copied. */
export const PHOTO_FILES_LOCK = 'photo files';

/** Makes these photos unreadable. `removeDiscardedPhotos` takes their files, after the commit. */
export async function discardPhotos(db: Db, which: SQL): Promise<void> {
  await db.update(photos).set({ ownerId: null }).where(which);
}

/** Never fails the request that it follows: the sweep tries again. */
export async function removeDiscardedPhotos({
  db,
  settings,
  logger,
}: Services): Promise<void> {
  try {
    for (;;) {
      const batch = await db
        .select()
        .from(photos)
        .where(and(isNull(photos.ownerId), isUnlocked(PHOTO_FILES_LOCK)))
        .limit(BATCH);
      if (batch.length === 0) return;
      for (const { key, stored } of batch) {
        await removePhotoFile(settings, key);
        if (!stored) await removePhotoParts(settings, key);
      }
      const keys = batch.map(({ key }) => key);
      await db.delete(photos).where(inArray(photos.key, keys));
    }
  } catch (err) {
    logger.error({ err }, 'Discarded photos could not be removed');
  }
}

/** Removes the uploads that no post has taken within a day. */
export async function sweepPhotos(services: Services): Promise<void> {
  const dayAgo = new Date(Date.now() - millisecondsInDay);
  await discardPhotos(
    services.db,
    and(isNull(photos.postId), lt(photos.createdAt, dayAgo))!,
  );
  await removeDiscardedPhotos(services);
}
