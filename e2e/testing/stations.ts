import { CITY } from './fixtures.ts';

export const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
export const COUNTER = { viewport: { width: 1280, height: 800 } };

/**
 * Moves the server to 18:05 on Seoul's clock, which the stations keep. The browsers
 * keep another zone and the real time, so each test also shows that neither matters.
 */
export async function evening(server) {
  const now = Date.now();
  const sixPm = Math.ceil(now / DAY) * DAY + 9 * 60 * MINUTE;
  await server.advanceClock(sixPm + 5 * MINUTE - now);

  const addStation = (changes = {}) =>
    server.admin('POST', '/admin/stations', {
      ...CITY,
      name: 'Riverside Runners',
      address: '12 Canal Street',
      phone: '031-555 01 23',
      timeZone: 'Asia/Seoul',
      lockerSlots: 4,
      shoes: [265, 270, 275].map(sizeMm => ({ sizeMm, pairs: 2 })),
      openingHours: [
        { days: [1, 2, 3, 4, 5, 6, 7], opens: '07:00', closes: '22:00' },
      ],
      prices: { currency: 'KRW', shoes: 5000, luggage: 2000 },
      ...changes,
    });
  const station = await addStation();
  const clerk = await server.signUp({ nickname: 'Clerk' });
  await server.admin('PUT', '/admin/staff', {
    email: clerk.email,
    stationId: station.id,
  });

  /** A runner with a booking, for the slot so many minutes after 18:00. */
  async function booked(nickname, what, minutes = 0) {
    const runner = await server.signUp({ nickname });
    const booking = await runner.call('POST', '/bookings', {
      stationId: station.id,
      slotStart: new Date(sixPm + minutes * MINUTE).toISOString(),
      ...what,
    });
    const { id, code } = booking;
    const pickUp = (more = {}) =>
      clerk.call('POST', `/staff/rentals/${id}/pick-up`, {
        code,
        together: true,
        ...more,
      });
    return { ...runner, id, code, pickUp };
  }
  return { station, clerk, addStation, booked };
}

export const codeOnCard = page =>
  page.getByRole('group', { name: /^Rental code/ });
