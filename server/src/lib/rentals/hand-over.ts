import { dueAtMs } from '@route-crew/core/rental/hours';
import { eq } from 'drizzle-orm';
import { rentals } from '../db/schema/rentals.ts';
import { invalid } from '../errors.ts';
import { logChanges, rentalChange } from '../stations/log.ts';
import { moveStock, noneLeft, stockOf } from '../stations/stock.ts';
import { cancelForStore } from './cancel.ts';
import type { CounterRental } from './counter.ts';
import type { Desk } from './desk.ts';
import { endRentals } from './end.ts';
import { outOfOrder } from './out-of-order.ts';
import type { RentalView } from './read.ts';

type Status = RentalView['status'];

/**
 * What a step from one status to the next applies to: nothing the second time, and a
 * refusal out of order. `together` adds the rest of the booking, if it is at the same step.
 */
function dueFor(
  rental: CounterRental,
  [from, to]: [Status, Status],
  together = false,
): RentalView[] {
  if (rental.status !== from && rental.status !== to) throw outOfOrder(rental);
  const both =
    together && rental.companion ? [rental, rental.companion] : [rental];
  return both.filter(({ status }) => status === from);
}

export async function pickUp(
  desk: Desk,
  rental: CounterRental,
  options: { together?: boolean; bagDescription?: string },
): Promise<void> {
  const { tx, station, now } = desk;
  const items = dueFor(rental, ['requested', 'picked_up'], options.together);
  for (const { id, kind, free } of items) {
    await tx
      .update(rentals)
      .set({
        status: 'picked_up',
        pickedUpAt: now,
        dueAt: new Date(dueAtMs(station, now.getTime())),
        // A benefit whose tier was lost lapses here for good.
        free,
        freePairMonth: free ? undefined : null,
        bagDescription: (kind === 'luggage' && options.bagDescription) || null,
      })
      .where(eq(rentals.id, id));
  }
  await logChanges(
    desk,
    items.map(item => rentalChange('picked_up', item)),
  );
}

export const takeBack = (
  desk: Desk,
  rental: CounterRental,
  { together }: { together?: boolean },
) =>
  endRentals(
    desk,
    dueFor(rental, ['picked_up', 'returned'], together),
    'returned',
  );

/** For a phone that is dead or inside the bag. A bag with no description needs other proof, in `note`. */
export async function takeBackWithoutCode(
  desk: Desk,
  rental: CounterRental,
  { together, note }: { together?: boolean; note?: string },
): Promise<void> {
  const items = dueFor(rental, ['picked_up', 'returned'], together);
  const isUnproven = items.some(
    ({ kind, bagDescription }) => kind === 'luggage' && !bagDescription,
  );
  if (isUnproven && !note)
    throw invalid(
      'proof_needed',
      'No description was noted for this bag. Say how you checked its owner.',
      { field: 'note' },
    );
  await endRentals(desk, items, 'returned_without_code', note);
}

export const cancelAtCounter = (
  desk: Desk,
  rental: CounterRental,
  { together, reason }: { together?: boolean; reason: string },
) =>
  cancelForStore(
    desk,
    dueFor(rental, ['requested', 'cancelled'], together),
    reason,
  );

function sizeOf({ sizeMm }: RentalView): number {
  if (sizeMm === null) throw invalid('not_shoes', 'That rental is for a bag.');
  return sizeMm;
}

/** Before pick-up or after it. The code, the price and the due time stay. */
export async function swapSize(
  desk: Desk,
  rental: CounterRental,
  { sizeMm: to }: { sizeMm: number },
): Promise<void> {
  const from = sizeOf(rental);
  if (rental.endedAt) throw outOfOrder(rental);
  if (from === to) return;
  if ((await stockOf(desk, to)).available === 0) throw noneLeft(to);
  await moveStock(desk, to, { available: -1 });
  await moveStock(desk, from, { available: 1 });
  await desk.tx
    .update(rentals)
    .set({ sizeMm: to })
    .where(eq(rentals.id, rental.id));
  await logChanges(desk, [rentalChange('size_swapped', rental, { from, to })]);
}

/** A pair that will not come back: the station owns one fewer, and the runner may rent again. */
export async function writeOff(
  desk: Desk,
  rental: CounterRental,
  { reason }: { reason?: string },
): Promise<void> {
  sizeOf(rental);
  if (rental.cancelledBy === 'write_off') return;
  if (rental.status !== 'picked_up') throw outOfOrder(rental);
  await endRentals(desk, [rental], 'written_off', reason);
}
