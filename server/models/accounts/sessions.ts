import {
  MS_PER_DAY,
  type Membership,
  type Shop,
  type User,
} from '@dayline/core';
import { and, eq, lte, sql } from 'drizzle-orm';
import { getOptionalRow, type Database } from '../database';
import { membershipColumns } from '../memberships';
import { definePreparedQuery } from '../prepared-query';
import { shopColumns } from '../shops';
import { sessions, users } from '../tables/accounts';
import { memberships } from '../tables/memberships';
import { shops } from '../tables/shops';
import { userColumns } from './users';

export const SESSION_IDLE_TIMEOUT_DAYS = 90;
export const SESSION_IDLE_TIMEOUT_MS = SESSION_IDLE_TIMEOUT_DAYS * MS_PER_DAY;

export interface Caller {
  tokenHash: string;
  lastUsedAt: string;
  user: User;
  /** Null, as is `shop`, unless the user belongs to the shop that the request names. */
  membership: Membership | null;
  shop: Shop | null;
}

export async function insertSession(
  database: Database,
  session: typeof sessions.$inferInsert,
): Promise<void> {
  await database.insert(sessions).values(session);
}

const getCallerQuery = definePreparedQuery((database) =>
  database
    .select({
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
      user: userColumns,
      membership: membershipColumns,
      shop: shopColumns,
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      memberships,
      and(
        eq(memberships.userId, users.id),
        eq(memberships.shopId, sql.placeholder('shopId')),
      ),
    )
    .leftJoin(shops, eq(shops.id, memberships.shopId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('find_caller'),
);

/** Every signed-in request runs this, so it reads all that access checks need at once. */
export function findCaller(
  database: Database,
  tokenHash: string,
  shopId: string | null,
): Promise<Caller | undefined> {
  return getCallerQuery(database)
    .execute({ tokenHash, shopId })
    .then(getOptionalRow);
}

/** Tells whether the session exists, and blocks its deletion until `transaction` ends. */
export async function acquireSessionLock(
  transaction: Database,
  tokenHash: string,
): Promise<boolean> {
  const rows = await transaction
    .select({ userId: sessions.userId })
    .from(sessions)
    .where(eq(sessions.tokenHash, tokenHash))
    .for('key share');
  return rows.length > 0;
}

export async function updateSessionUse(
  database: Database,
  tokenHash: string,
  lastUsedAt: string,
): Promise<void> {
  await database
    .update(sessions)
    .set({ lastUsedAt })
    .where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteSession(
  database: Database,
  tokenHash: string,
): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, tokenHash));
}

export async function deleteIdleSessions(
  database: Database,
  idleSince: string,
): Promise<void> {
  await database.delete(sessions).where(lte(sessions.lastUsedAt, idleSince));
}
