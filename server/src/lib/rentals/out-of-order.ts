import type { RentalStatus } from '@route-crew/core/rental/rental';
import { conflict } from '../errors.ts';

export const STATUS_MESSAGES: Record<RentalStatus, string> = {
  requested: 'This rental has not been picked up yet.',
  picked_up: 'This rental has been picked up already.',
  returned: 'This rental has been returned already.',
  cancelled: 'This rental was cancelled.',
  expired: 'This rental has expired.',
};

/** The error's code is the status that stands in the way. */
export const outOfOrder = ({ status }: { status: RentalStatus }) =>
  conflict(status, STATUS_MESSAGES[status]);
