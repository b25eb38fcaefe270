import { USUAL_ADDRESS_RATE_LIMIT, type Settings } from '../settings.ts';

type Scale = Pick<Settings, 'addressRateLimit'>;

/** A limit by address: `usual` under the default ADDRESS_RATE_LIMIT, and in proportion otherwise. */
export const scaledByAddress = (
  { addressRateLimit }: Scale,
  usual: number,
): number =>
  Math.max(
    Math.min(usual, 5),
    Math.ceil((usual * addressRateLimit) / USUAL_ADDRESS_RATE_LIMIT),
  );

/** Requests a minute. It rises with the address's limit, and never falls below 1,200. */
export const accountRateLimit = ({ addressRateLimit }: Scale): number =>
  Math.max(1200, Math.ceil(addressRateLimit / 2));
