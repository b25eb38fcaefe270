import { deferred } from '../deferred';

/** The library brings every language of its date library, so it is fetched when a calendar is first shown. */
export const Calendar = deferred(
  async () => (await import('./month')).Calendar,
  () => 330,
);
