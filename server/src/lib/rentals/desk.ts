import { expiresAtMs } from '@route-crew/core/rental/slots';
import { and, eq } from 'drizzle-orm';
import { rentals } from '../db/schema/rentals.ts';
import { stations, type Station } from '../db/schema/stations.ts';
import type { Db, Tx } from '../db/types.ts';
import { notFound } from '../errors.ts';
import type { Actor } from '../stations/log.ts';
import { pastPickUp } from './conditions.ts';
import { endRentals } from './end.ts';

/**
 * One turn at a station. Every change to its rentals, stock or hours takes a
 * turn, so none can race another, in any process. Lock a user before a station.
 */
export interface Desk {
  tx: Tx;
  station: Station;
  actor: Actor;
  /** Read once the turn began. Nothing due to expire by then is still requested. */
  now: Date;
}

const CLOCK: Actor = { by: 'clock', actorId: null };

export async function takeDesk(
  tx: Tx,
  stationId: string,
  actor: Actor,
): Promise<Desk> {
  const [station] = await tx
    .select()
    .from(stations)
    .where(eq(stations.id, stationId))
    .for('no key update');
  if (!station) throw notFound('station');
  const desk = { tx, station, actor, now: new Date() };

  const missed = await tx
    .select()
    .from(rentals)
    .where(and(eq(rentals.stationId, stationId), pastPickUp(desk.now)));
  // Each slot's requests ended at their own time, however much later it is now.
  const bySlot = Map.groupBy(missed, rental => rental.slotStart.getTime());
  for (const [slotMs, ofSlot] of bySlot) {
    const now = new Date(expiresAtMs(slotMs));
    await endRentals({ ...desk, actor: CLOCK, now }, ofSlot, 'expired');
  }
  return desk;
}

/**
 * Expires what is due, at every station. Whatever looks at rentals or stock does
 * this first, so that the answer is true even if no sweep has run.
 */
export async function expireDue(db: Db): Promise<void> {
  const due = await db
    .selectDistinct({ id: rentals.stationId })
    .from(rentals)
    .where(pastPickUp(new Date()));
  for (const { id } of due) await db.transaction(tx => takeDesk(tx, id, CLOCK));
}

/** Does some work in a turn of its own. Expiries commit first, so a refusal cannot undo them. */
export async function atDesk<Result>(
  db: Db,
  stationId: string,
  actor: Actor,
  work: (desk: Desk) => Promise<Result>,
): Promise<Result> {
  await expireDue(db);
  return db.transaction(async tx => work(await takeDesk(tx, stationId, actor)));
}
