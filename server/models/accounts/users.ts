import type { UpdateUserRequest, User } from '@dayline/core';
import { and, eq, notExists, sql } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { getOnlyRow, getOptionalRow, type Database } from '../database';
import {
  createPlaceholders,
  definePreparedQuery,
  hideFromPlanner,
} from '../prepared-query';
import { sessions, users } from '../tables/accounts';
import { bookingEvents, bookings } from '../tables/bookings';
import { conversations, messages } from '../tables/chat';
import { invites, memberships } from '../tables/memberships';

export const userColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
  emailNotifications: users.emailNotifications,
  reminderEmails: users.reminderEmails,
  createdAt: users.createdAt,
};

const getInsertQuery = definePreparedQuery((database) =>
  database
    .insert(users)
    .values(createPlaceholders(['email', 'createdAt']))
    .onConflictDoNothing()
    .returning(userColumns)
    .prepare('insert_user'),
);

const getUserByEmailQuery = definePreparedQuery((database) =>
  database
    .select(userColumns)
    .from(users)
    .where(eq(users.email, sql.placeholder('email')))
    .for('key share')
    .prepare('find_user_by_email'),
);

/**
 * Returns the user with `email`, created at `createdAt` if there was none.
 * The user cannot be deleted until the caller's transaction ends.
 */
export async function upsertUser(
  database: Database,
  email: string,
  createdAt: string,
): Promise<User> {
  // DO UPDATE would return an existing row too, but its row lock can deadlock two shops' transactions.
  const [newUser] = await getInsertQuery(database).execute({
    email,
    createdAt,
  });
  if (newUser) return newUser;
  const user = await getUserByEmailQuery(database)
    .execute({ email })
    .then(getOptionalRow);
  // There is no row if the user was deleted between the two statements.
  return user ?? upsertUser(database, email, createdAt);
}

const LOCK_QUERIES = {
  'key share': definePreparedQuery((database) =>
    database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, sql.placeholder('userId')))
      .for('key share')
      .prepare('lock_user_for_key_share'),
  ),
  update: definePreparedQuery((database) =>
    database
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, sql.placeholder('userId')))
      .for('update')
      .prepare('lock_user_for_update'),
  ),
};

/**
 * Locks the row of `userId` until `transaction` ends, and tells whether it exists.
 * `key share` blocks its deletion; `update` blocks every new reference to it.
 */
export async function acquireUserLock(
  transaction: Database,
  userId: string,
  strength: 'key share' | 'update',
): Promise<boolean> {
  const rows = await LOCK_QUERIES[strength](transaction).execute({ userId });
  return rows.length > 0;
}

const getUnusedUsersQuery = definePreparedQuery((database) =>
  database
    .select({ id: users.id })
    .from(users)
    .where(
      and(
        sql`${users.email} = any(${hideFromPlanner('emails', 'text[]')})`,
        eq(users.displayName, ''),
        eq(users.emailNotifications, true),
        eq(users.reminderEmails, true),
        notExists(
          database.select().from(sessions).where(eq(sessions.userId, users.id)),
        ),
      ),
    )
    .for('update', { skipLocked: true })
    .prepare('lock_unused_users'),
);

/**
 * Locks the users with one of `emails` that have no session and differ in
 * nothing from a new one. It skips those that another transaction is using.
 */
export function lockUnusedUsers(
  transaction: Database,
  emails: string[],
): Promise<Pick<User, 'id'>[]> {
  return getUnusedUsersQuery(transaction).execute({ emails });
}

const getShopIdsQuery = definePreparedQuery((database) => {
  const userId = sql.placeholder('userId');
  return union(
    database
      .select({ shopId: memberships.shopId })
      .from(memberships)
      .where(eq(memberships.userId, userId)),
    database
      .select({ shopId: invites.shopId })
      .from(invites)
      .where(eq(invites.usedBy, userId)),
    database
      .select({ shopId: bookings.shopId })
      .from(bookings)
      .where(eq(bookings.customerId, userId)),
    database
      .selectDistinct({ shopId: bookings.shopId })
      .from(bookingEvents)
      .innerJoin(bookings, eq(bookings.id, bookingEvents.bookingId))
      .where(eq(bookingEvents.actorId, userId)),
    database
      .selectDistinct({ shopId: conversations.shopId })
      .from(messages)
      .innerJoin(conversations, eq(conversations.id, messages.conversationId))
      .where(eq(messages.senderId, userId)),
  ).prepare('select_shop_ids_by_user');
});

/** Selects every shop that has a row which references `userId`. */
export async function selectShopIdsByUser(
  database: Database,
  userId: string,
): Promise<string[]> {
  const rows = await getShopIdsQuery(database).execute({ userId });
  return rows.map((row) => row.shopId);
}

/** Writes only `changes`, which must not be empty, since no lock serializes the writers of a user. */
export function updateUser(
  database: Database,
  userId: string,
  changes: UpdateUserRequest,
): Promise<User> {
  return database
    .update(users)
    .set(changes)
    .where(eq(users.id, userId))
    .returning(userColumns)
    .then(getOnlyRow);
}

/** Sets the `displayName` of the user, unless they have one. */
export async function updateMissingDisplayName(
  database: Database,
  userId: string,
  displayName: string,
): Promise<void> {
  await database
    .update(users)
    .set({ displayName })
    .where(and(eq(users.id, userId), eq(users.displayName, '')));
}

/** Turns `reminderEmails` off, and tells whether a user has `unsubscribeToken`. */
export async function disableReminderEmails(
  database: Database,
  unsubscribeToken: string,
): Promise<boolean> {
  const rows = await database
    .update(users)
    .set({ reminderEmails: false })
    .where(eq(users.unsubscribeToken, unsubscribeToken))
    .returning({ id: users.id });
  return rows.length > 0;
}

/** Also deletes the user's sessions and clears them from booking events. */
export async function deleteUser(
  database: Database,
  userId: string,
): Promise<void> {
  await database.delete(users).where(eq(users.id, userId));
}
