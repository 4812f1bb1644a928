import type { User } from '@dayline/core';
import { eq } from 'drizzle-orm';
import { getOnlyRow, type Database } from './database';
import { users } from './tables/accounts';

/** Returns the user with `email`, created at `createdAt` if there was none. */
export async function upsertUser(
  database: Database,
  email: string,
  createdAt: string,
): Promise<User> {
  // DO UPDATE would return the row at once, but its row lock can deadlock two shops' transactions.
  await database
    .insert(users)
    .values({ email, createdAt })
    .onConflictDoNothing();
  return database
    .select()
    .from(users)
    .where(eq(users.email, email))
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
