import type { Invite } from '@dayline/core';
import { and, desc, eq, gt, isNull, type SQL } from 'drizzle-orm';
import { getOnlyRow, getOptionalRow, type Database } from './database';
import { invites } from './tables/memberships';

const inviteColumns = {
  id: invites.id,
  shopId: invites.shopId,
  code: invites.code,
  role: invites.role,
  staffId: invites.staffId,
  expiresAt: invites.expiresAt,
  usedBy: invites.usedBy,
};

export function insertInvite(
  database: Database,
  invite: typeof invites.$inferInsert,
): Promise<Invite> {
  return database
    .insert(invites)
    .values(invite)
    .returning(inviteColumns)
    .then(getOnlyRow);
}

/** Newest first. */
export function selectUnexpiredInvites(
  database: Database,
  shopId: string,
  now: string,
): Promise<Invite[]> {
  return database
    .select(inviteColumns)
    .from(invites)
    .where(and(eq(invites.shopId, shopId), gt(invites.expiresAt, now)))
    .orderBy(desc(invites.creationOrder));
}

export function findInvite(
  database: Database,
  shopId: string,
  inviteId: string,
): Promise<Invite | undefined> {
  return findInviteWhere(
    database,
    and(eq(invites.shopId, shopId), eq(invites.id, inviteId)),
  );
}

export function findInviteByClientId(
  database: Database,
  shopId: string,
  clientId: string,
): Promise<Invite | undefined> {
  return findInviteWhere(
    database,
    and(eq(invites.shopId, shopId), eq(invites.clientId, clientId)),
  );
}

/** Finds an invite of any shop, a used or expired one too. */
export function findInviteByCode(
  database: Database,
  code: string,
): Promise<Invite | undefined> {
  return findInviteWhere(database, eq(invites.code, code));
}

export async function updateInviteUse(
  database: Database,
  inviteId: string,
  usedBy: string,
): Promise<void> {
  await database
    .update(invites)
    .set({ usedBy })
    .where(eq(invites.id, inviteId));
}

export async function deleteInvite(
  database: Database,
  inviteId: string,
): Promise<void> {
  await database.delete(invites).where(eq(invites.id, inviteId));
}

export function deleteUnusedInvitesByStaff(
  database: Database,
  shopId: string,
  staffId: string,
): Promise<void> {
  return deleteUnusedInvites(database, shopId, eq(invites.staffId, staffId));
}

export function deleteUnusedInvitesBySender(
  database: Database,
  shopId: string,
  membershipId: string,
): Promise<void> {
  const condition = eq(invites.senderMembershipId, membershipId);
  return deleteUnusedInvites(database, shopId, condition);
}

export function deleteUnusedManagerInvites(
  database: Database,
  shopId: string,
): Promise<void> {
  return deleteUnusedInvites(database, shopId, eq(invites.role, 'manager'));
}

function findInviteWhere(
  database: Database,
  condition: SQL | undefined,
): Promise<Invite | undefined> {
  return database
    .select(inviteColumns)
    .from(invites)
    .where(condition)
    .then(getOptionalRow);
}

async function deleteUnusedInvites(
  database: Database,
  shopId: string,
  condition: SQL,
): Promise<void> {
  await database
    .delete(invites)
    .where(and(eq(invites.shopId, shopId), isNull(invites.usedBy), condition));
}
