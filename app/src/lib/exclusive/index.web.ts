import { storageName } from '../storage-name';
import type { takeLock as takePhoneLock } from './index';

/** After a reload, the page before may take a moment to let go. */
const PATIENCE_MS = 1000;

/** The lock is shared by all of the browser's tabs. */
export const takeLock: typeof takePhoneLock = name =>
  new Promise(resolve => {
    navigator.locks
      .request(
        storageName(name),
        { signal: AbortSignal.timeout(PATIENCE_MS) },
        () => new Promise<void>(release => resolve(release)),
      )
      .catch(() => resolve(null));
  });
