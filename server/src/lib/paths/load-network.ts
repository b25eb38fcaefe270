import { stat } from 'node:fs/promises';
import { resolve } from 'node:path';
import type { Logger } from '../logger.ts';
import { StartupError } from '../settings.ts';
import { compileNetwork } from './compile/index.ts';
import { loggedProgress } from './compile/progress.ts';
import { readCachedNetwork, writeCachedNetwork } from './network-cache.ts';
import type { Network } from './network.ts';

async function identityOf(file: string): Promise<string> {
  const { size, mtimeMs } = await stat(file).catch((cause: unknown) => {
    throw new StartupError(`PATHS_FILE cannot be read: ${file}`, { cause });
  });
  return `${resolve(file)} ${size} ${mtimeMs}`;
}

/** The network of an `.osm.pbf` file, compiled only if `cacheDir` does not hold it already. */
export async function loadNetwork(
  file: string,
  cacheDir: string | undefined,
  logger: Logger,
): Promise<Network> {
  const source = await identityOf(file);
  // Whatever is wrong with a cache, compiling again mends it.
  const cached =
    cacheDir && (await readCachedNetwork(cacheDir, source).catch(() => null));
  if (cached) return cached;

  const network = await compileNetwork(file, loggedProgress(logger));
  if (cacheDir) {
    await writeCachedNetwork(cacheDir, source, network).catch((err: unknown) =>
      logger.warn(
        { err },
        'Could not cache the paths: the next start compiles them again',
      ),
    );
  }
  return network;
}
