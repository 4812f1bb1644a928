import type { Membership, MembershipSummary } from '@dayline/core';
import { and, eq } from 'drizzle-orm';
import { getOptionalRow, type Database } from './database';
import { memberships } from './tables/memberships';
import { shops } from './tables/shops';

export const membershipColumns = {
  id: memberships.id,
  shopId: memberships.shopId,
  userId: memberships.userId,
  role: memberships.role,
  staffId: memberships.staffId,
  createdAt: memberships.createdAt,
};

export async function insertMembership(
  database: Database,
  membership: typeof memberships.$inferInsert,
): Promise<void> {
  await database.insert(memberships).values(membership);
}

export function selectMembershipsByUser(
  database: Database,
  userId: string,
): Promise<Omit<MembershipSummary, 'pendingCount'>[]> {
  return database
    .select({
      ...membershipColumns,
      shopName: shops.name,
      shopStatus: shops.status,
    })
    .from(memberships)
    .innerJoin(shops, eq(shops.id, memberships.shopId))
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.creationOrder);
}

export function findMembershipByUser(
  database: Database,
  shopId: string,
  userId: string,
): Promise<Membership | undefined> {
  return database
    .select(membershipColumns)
    .from(memberships)
    .where(and(eq(memberships.shopId, shopId), eq(memberships.userId, userId)))
    .then(getOptionalRow);
}

export function findMembershipByStaff(
  database: Database,
  shopId: string,
  staffId: string,
): Promise<Membership | undefined> {
  return database
    .select(membershipColumns)
    .from(memberships)
    .where(
      and(eq(memberships.shopId, shopId), eq(memberships.staffId, staffId)),
    )
    .then(getOptionalRow);
}

export async function updateMembership(
  database: Database,
  membership: Membership,
): Promise<void> {
  await database
    .update(memberships)
    .set(membership)
    .where(eq(memberships.id, membership.id));
}

export async function deleteMembership(
  database: Database,
  membershipId: string,
): Promise<void> {
  await database.delete(memberships).where(eq(memberships.id, membershipId));
}
