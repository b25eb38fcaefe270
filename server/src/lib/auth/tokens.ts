import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('base64url');

/** What is stored of a token. It is random, so a fast hash is enough. */
export const hashToken = (token: string) => hash('sha256', token, 'base64url');
