import { users, type User } from '../db/schema/users.ts';
import type { Db } from '../db/types.ts';
import { ApiError, conflict } from '../errors.ts';
import { findUserByEmail } from '../users/users.ts';
import { hashPassword, verifyPassword } from './passwords.ts';

export interface Credentials {
  email: string;
  password: string;
}

export async function register(
  db: Db,
  { email, password }: Credentials,
): Promise<User> {
  const [user] = await db
    .insert(users)
    .values({ email, passwordHash: await hashPassword(password) })
    .onConflictDoNothing()
    .returning();
  if (!user)
    throw conflict('email_taken', 'That email already has an account.', {
      field: 'email',
    });
  return user;
}

export async function checkCredentials(
  db: Db,
  { email, password }: Credentials,
): Promise<User> {
  const user = await findUserByEmail(db, email);
  if (!(await verifyPassword(password, user?.passwordHash)) || !user)
    throw new ApiError(
      401,
      'wrong_credentials',
      'The email or the password is wrong.',
    );
  return user;
}
