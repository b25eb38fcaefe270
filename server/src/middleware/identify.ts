import { timingSafeEqual } from 'node:crypto';
import type { RequestHandler, Response } from 'express';
import { findCaller, type Caller } from '../lib/auth/sessions.ts';
import { hashToken } from '../lib/auth/tokens.ts';
import type { Services } from '../lib/services.ts';

/** Who is asking. It is known before the body is read. */
export interface Visit {
  services: Services;
  /** The network address, as limits count it. */
  address: string;
  hasToken: boolean;
  isAdmin: boolean;
  caller: Caller | undefined;
}

export const visitOf = (response: Response): Visit => response.locals.visit;

const sameToken = (a: string, b: string) =>
  timingSafeEqual(Buffer.from(hashToken(a)), Buffer.from(hashToken(b)));

/** Refuses nobody: each endpoint says whom it serves. */
export const identify =
  (services: Services): RequestHandler =>
  async (request, response, next) => {
    const token = request.get('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    const { adminToken } = services.settings;
    const isAdmin = !!token && !!adminToken && sameToken(token, adminToken);
    response.locals.visit = {
      services,
      address: request.ip ?? '',
      hasToken: !!token,
      isAdmin,
      caller:
        token && !isAdmin ? await findCaller(services.db, token) : undefined,
    } satisfies Visit;
    next();
  };
