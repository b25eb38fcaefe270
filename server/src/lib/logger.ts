import { DrizzleQueryError } from 'drizzle-orm';
import { destination, pino, type DestinationStream, type Logger } from 'pino';
import pretty from 'pino-pretty';

export type { Logger };

/** Keeps only named fields: a failed query's error also carries its parameters and its row. */
function describeError(error: unknown): object {
  if (error instanceof DrizzleQueryError)
    return { ...describeError(error.cause), query: error.query.slice(0, 1000) };
  if (!(error instanceof Error)) return { message: String(error) };
  return {
    type: error.name,
    code: 'code' in error ? error.code : undefined,
    message: error.message,
    stack: error.stack,
    cause: error.cause ? describeError(error.cause) : undefined,
  };
}

const standardError = () =>
  process.stderr.isTTY
    ? pretty({ destination: 2, sync: true })
    : destination(2);

/** Log an error as `logger.error({ err }, 'What failed')`. */
export const createLogger = (
  level: string,
  stream: DestinationStream = standardError(),
): Logger => pino({ level, serializers: { err: describeError } }, stream);
