import type { RequestHandler } from 'express';
import type { Logger } from '../lib/logger.ts';

/** Logs the route's pattern and never the address, whose path or query may hold a secret. */
export const requestLog =
  (logger: Logger): RequestHandler =>
  (request, response, next) => {
    const startMs = performance.now();
    response.once('finish', () =>
      logger.debug(
        {
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startMs),
        },
        'Request',
      ),
    );
    next();
  };
