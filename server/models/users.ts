import type { User } from '@dayline/core';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from './database';
import { users } from './tables/accounts';

/** Returns the user with `email`, created at `createdAt` if there was none. */
export function upsertUser(
  database: Database,
  email: string,
  createdAt: string,
): Promise<User> {
  // The update changes nothing, but DO NOTHING would not return the existing row.
  return database
    .insert(users)
    .values({ email, createdAt })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning()
    .then(getOnlyRow);
}

export function updateUser(database: Database, user: User): Promise<User> {
  return database
    .update(users)
    .set(user)
    .where(eq(users.id, user.id))
    .returning()
    .then(getOnlyRow);
}
