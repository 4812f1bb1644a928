import {
  ApiError,
  canManageRole,
  createFieldError,
  isLastOwner,
  toSinglePage,
  type List,
  type Member,
  type Membership,
  type Role,
  type Shop,
  type StaffMember,
  type TeamMember,
  type TransferOwnershipRequest,
  type UpdateMembershipRequest,
} from '@dayline/core';
import type { Database } from '../../models/database';
import {
  deleteUnusedInvitesBySender,
  deleteUnusedManagerInvites,
} from '../../models/invites';
import {
  deleteMembership,
  selectTeamMembers,
  updateMembership,
} from '../../models/memberships';
import { replaceShopOwner, updateShopOwner } from '../../models/shops';
import { deactivateStaffMember } from '../../models/staff';
import { requireRole } from '../access';
import type { ShopContext } from '../context';
import { requireStaffMember, requireTeamMember } from '../lookups';
import { publishScheduleUpdate } from '../schedule/changes';
import { withShopLock } from '../shop-lock';
import { createStaffMemberForUser } from './member-staff';

export async function listTeamMembers({
  database,
  shop,
}: ShopContext): Promise<List<TeamMember>> {
  return toSinglePage(await selectTeamMembers(database, shop.id));
}

export function editMembership(
  context: ShopContext,
  membershipId: string,
  { role }: UpdateMembershipRequest,
): Promise<TeamMember> {
  return withShopLock(context, async (context) => {
    const { database, membership } = context;
    const teamMember = await requireTeamMember(context, membershipId);
    requireRoleAccess(membership, teamMember.role);
    requireRoleAccess(membership, role);

    await changeRole(database, teamMember, role);
    return requireTeamMember(context, membershipId);
  });
}

/** Returns the staff member of a membership, and first creates one if it has none. */
export function ensureStaffMember(
  context: ShopContext,
  membershipId: string,
): Promise<StaffMember> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const teamMember = await requireTeamMember(context, membershipId);
    let { staffId } = teamMember;
    if (staffId === null) {
      staffId = await createStaffMemberForUser(database, shop.id, teamMember);
      await updateMembership(database, membershipId, { staffId });
      await publishScheduleUpdate(context);
    }
    return requireStaffMember(context, staffId);
  });
}

export function removeMembership(
  context: ShopContext,
  membershipId: string,
): Promise<void> {
  if (membershipId === context.membership.id) return leaveShop(context);

  requireRole(context.membership, 'manager');
  return withShopLock(context, async (context) => {
    const teamMember = await requireTeamMember(context, membershipId);
    requireRoleAccess(context.membership, teamMember.role);
    await endMembership(context.database, teamMember);
  });
}

export function transferOwnership(
  context: ShopContext,
  { membershipId }: TransferOwnershipRequest,
): Promise<Shop> {
  return withShopLock(context, async (context) => {
    const { database, shop, membership } = context;
    if (membershipId === membership.id) {
      throw createFieldError(
        'membershipId',
        `membershipId ${membershipId} is the caller's own membership`,
      );
    }
    const recipient = await requireTeamMember(context, membershipId);

    await updateMembership(database, recipient.id, { role: 'owner' });
    await updateMembership(database, membership.id, { role: 'manager' });
    return updateShopOwner(database, shop.id, recipient.userId);
  });
}

/** Deletes `membership` with its invites and deactivates its staff member. Call it under the shop's lock. */
export async function endMembership(
  database: Database,
  membership: Membership,
): Promise<void> {
  const { id, shopId, role, staffId } = membership;
  if (role === 'owner') await releaseOwnership(database, membership);
  if (staffId) await deactivateStaffMember(database, staffId);
  await revokeInvites(database, membership);
  await deleteMembership(database, id);
  await publishScheduleUpdate({ database, shop: { id: shopId } });
}

/** Every role may leave, so a demotion during the wait for the lock does not refuse it. */
function leaveShop(context: ShopContext): Promise<void> {
  return withShopLock(
    context,
    ({ database, membership }) => endMembership(database, membership),
    'staff',
  );
}

async function changeRole(
  database: Database,
  teamMember: TeamMember,
  role: Role,
): Promise<void> {
  const { id, shopId } = teamMember;
  let { staffId } = teamMember;
  if (teamMember.role === 'owner' && role !== 'owner') {
    await releaseOwnership(database, teamMember);
  }
  if (role === 'staff') {
    await revokeInvites(database, teamMember);
    staffId ??= await createStaffMemberForUser(database, shopId, teamMember);
  }
  await updateMembership(database, id, { role, staffId });
}

/**
 * For a member who is about to lose the right to invite. They have seen every
 * code, so any invite for the manager role would give them that right back.
 */
async function revokeInvites(
  database: Database,
  { id, shopId, role }: Membership,
): Promise<void> {
  if (role === 'staff') return;
  await deleteUnusedInvitesBySender(database, shopId, id);
  await deleteUnusedManagerInvites(database, shopId);
}

/** Checks that another owner remains, and makes `ownerId` name one of those. */
async function releaseOwnership(
  database: Database,
  { id, shopId, userId }: Membership,
): Promise<void> {
  if (isLastOwner(await selectTeamMembers(database, shopId), id)) {
    throw new ApiError(
      'last_owner',
      `Membership ${id} is the only owner of shop ${shopId}`,
    );
  }
  await replaceShopOwner(database, shopId, userId);
}

function requireRoleAccess(member: Member, role: Role): void {
  if (!canManageRole(member, role)) {
    throw new ApiError(
      'forbidden',
      `Role ${member.role} may not grant, change or remove role ${role}`,
    );
  }
}
