import type { Reply } from '~/lib/react-query/api';
import { store } from '~/store';
import { rentals } from '~/store/rentals';
import { session } from '~/store/session';

/** Puts a booking on the device, unless its runner signed out while the reply was on its way. */
export function keepBooking(booking: Reply<'get', '/bookings/{id}'>): void {
  if (booking.rentals[0]?.userId === session.read().user?.id)
    store.dispatch(rentals.actions.heardOf(booking));
}
