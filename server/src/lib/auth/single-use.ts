import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lte } from 'drizzle-orm';
import { singleUses } from '../db/schema/single-uses.ts';
import type { Db } from '../db/types.ts';
import { hashToken, newToken } from './tokens.ts';

const NONCE_MINUTES = 10;

export async function issueNonce(db: Db): Promise<string> {
  const nonce = newToken();
  await db.insert(singleUses).values({
    kind: 'open_nonce',
    hash: hashToken(nonce),
    expiresAt: addMinutes(new Date(), NONCE_MINUTES),
  });
  return nonce;
}

/** True once, for a fresh nonce of ours. */
export async function spendNonce(db: Db, nonce: string): Promise<boolean> {
  const spent = await db
    .delete(singleUses)
    .where(
      and(
        eq(singleUses.kind, 'open_nonce'),
        eq(singleUses.hash, hashToken(nonce)),
        gt(singleUses.expiresAt, new Date()),
      ),
    )
    .returning();
  return spent.length > 0;
}

/** True the first time that a JWT is seen. */
export async function spendToken(
  db: Db,
  jwt: string,
  expiresAt: Date,
): Promise<boolean> {
  // Without the signature, which has several spellings in base64.
  const hash = hashToken(jwt.slice(0, jwt.lastIndexOf('.')));
  const spent = await db
    .insert(singleUses)
    .values({ kind: 'spent_token', hash, expiresAt })
    .onConflictDoNothing()
    .returning();
  return spent.length > 0;
}

export async function dropOldSingleUses(db: Db): Promise<void> {
  await db.delete(singleUses).where(lte(singleUses.expiresAt, new Date()));
}
