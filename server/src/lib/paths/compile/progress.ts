import type { Logger } from '../../logger.ts';

/** Told how far a stage of compiling has come, from 0 to 1. */
export type Progress = (stage: string, fraction: number) => void;

const LOG_EVERY_MS = 2000;

/** Logs a line every few seconds, so a city passes in silence. */
export function loggedProgress(logger: Logger): Progress {
  // `npm start` logs only warnings, yet whoever waits for it should see why.
  const log =
    logger.level === 'warn' ? logger.child({}, { level: 'info' }) : logger;
  let loggedAt = performance.now();
  return (stage, fraction) => {
    if (performance.now() - loggedAt < LOG_EVERY_MS) return;
    loggedAt = performance.now();
    log.info(`Compiling paths: ${stage}, ${Math.floor(fraction * 100)}%`);
  };
}
