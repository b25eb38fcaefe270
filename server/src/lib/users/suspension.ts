import { eq } from 'drizzle-orm';
import { users, type User } from '../db/schema/users.ts';
import type { Db } from '../db/types.ts';
import { forbidden, notFound } from '../errors.ts';

export function refuseIfSuspended(user: User): void {
  if (user.suspendedAt)
    throw forbidden('This account is suspended.', 'suspended');
}

/** Sessions are kept, so that the app can say why it is refused and keep its unsent runs. */
export async function setSuspended(
  db: Db,
  userId: string,
  suspended: boolean,
): Promise<User> {
  const [user] = await db
    .update(users)
    .set({ suspendedAt: suspended ? new Date() : null })
    .where(eq(users.id, userId))
    .returning();
  if (!user) throw notFound('account');
  return user;
}
