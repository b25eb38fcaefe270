import type { User } from '../db/schema/users.ts';
import type { Services } from '../services.ts';

export interface SampleContext {
  /** Its `db` is the one transaction that holds all sample content. */
  services: Services;
  runner: User;
  /** Not yet staff of any station. */
  staff: User;
}

export type AddSamples = (context: SampleContext) => Promise<void>;
