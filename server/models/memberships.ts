import type { Membership, MembershipSummary, TeamMember } from '@dayline/core';
import { and, eq, sql } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from './database';
import { definePreparedQuery } from './prepared-query';
import { users } from './tables/accounts';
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

const teamMemberColumns = {
  ...membershipColumns,
  email: users.email,
  displayName: users.displayName,
};

export function insertMembership(
  database: Database,
  membership: typeof memberships.$inferInsert,
): Promise<Membership> {
  return database
    .insert(memberships)
    .values(membership)
    .returning(membershipColumns)
    .then(getOnlyRow);
}

export function selectTeamMembers(
  database: Database,
  shopId: string,
): Promise<TeamMember[]> {
  return database
    .select(teamMemberColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.shopId, shopId))
    .orderBy(memberships.creationOrder);
}

export function findTeamMember(
  database: Database,
  shopId: string,
  membershipId: string,
): Promise<TeamMember | undefined> {
  return database
    .select(teamMemberColumns)
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(eq(memberships.shopId, shopId), eq(memberships.id, membershipId)),
    )
    .then(getOptionalRow);
}

const getMembershipsByUserQuery = definePreparedQuery((database) =>
  database
    .select({
      ...membershipColumns,
      shopName: shops.name,
      shopStatus: shops.status,
    })
    .from(memberships)
    .innerJoin(shops, eq(shops.id, memberships.shopId))
    .where(eq(memberships.userId, sql.placeholder('userId')))
    .orderBy(memberships.creationOrder)
    .prepare('select_memberships_by_user'),
);

export function selectMembershipsByUser(
  database: Database,
  userId: string,
): Promise<
  Omit<MembershipSummary, 'pendingCount' | 'unreadConversationCount'>[]
> {
  return getMembershipsByUserQuery(database).execute({ userId });
}

const getMembershipsQuery = definePreparedQuery((database) =>
  database
    .select(membershipColumns)
    .from(memberships)
    .where(eq(memberships.shopId, sql.placeholder('shopId')))
    .prepare('select_memberships'),
);

export function selectMemberships(
  database: Database,
  shopId: string,
): Promise<Membership[]> {
  return getMembershipsQuery(database).execute({ shopId });
}

const getMembershipByUserQuery = definePreparedQuery((database) =>
  database
    .select(membershipColumns)
    .from(memberships)
    .where(
      and(
        eq(memberships.shopId, sql.placeholder('shopId')),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    )
    .prepare('find_membership_by_user'),
);

export function findMembershipByUser(
  database: Database,
  shopId: string,
  userId: string,
): Promise<Membership | undefined> {
  return getMembershipByUserQuery(database)
    .execute({ shopId, userId })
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
  membershipId: string,
  changes: Partial<Pick<Membership, 'role' | 'staffId'>>,
): Promise<void> {
  await database
    .update(memberships)
    .set(changes)
    .where(eq(memberships.id, membershipId));
}

export async function deleteMembership(
  database: Database,
  membershipId: string,
): Promise<void> {
  await database.delete(memberships).where(eq(memberships.id, membershipId));
}
