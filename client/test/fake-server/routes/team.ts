import {
  ApiError,
  createInviteSchema,
  enterCodeSchema,
  hasMinimumRole,
  INVITE_LIFETIME_DAYS,
  isLastOwner,
  MS_PER_DAY,
  parseRequest,
  toSinglePage,
  toTimestamp,
  transferOwnershipSchema,
  updateMembershipSchema,
} from '@dayline/core';
import { FakeShop } from '../fake-shop';
import { deleteRow, getRow } from '../rows';
import { requireNoUpcomingBookings } from '../upcoming';

/** `server.shops` holds only the shops that the user is a member of. */
const invitingShopByServer = new WeakMap();

/** Adds a staff member with an account, and returns the membership. */
export function addTeamMember(shop, { role = 'staff', ...staffFields }) {
  const { id: staffId, displayName } = shop.addStaffMember(staffFields);
  const email = `${displayName.toLowerCase()}@juniper.example`;
  return shop.addMembership({ role, staffId, email });
}

/** A shop's first invite has the code K7QM4XP2. */
export function addInvite(shop, fields = {}) {
  return shop.addRow(shop.invites, {
    code: `K7QM4XP${shop.invites.length + 2}`,
    role: 'staff',
    staffId: null,
    expiresAt: toTimestamp(
      shop.server.nowMs + INVITE_LIFETIME_DAYS * MS_PER_DAY,
    ),
    usedBy: null,
    ...fields,
  });
}

/** Creates a shop with one invite, which makes the user its member. */
export function addInvitingShop(server, profile = {}) {
  const shop = new FakeShop(server, profile);
  addInvite(shop);
  invitingShopByServer.set(server, shop);
  return shop;
}

function requireRole(shop, role) {
  if (!hasMinimumRole(shop.membership, role)) {
    throw new ApiError('forbidden', `The minimum role is ${role}`);
  }
}

function requireOtherOwner(shop, membershipId) {
  const { role } = getRow(shop.memberships, membershipId);
  if (role === 'owner' && isLastOwner(shop.memberships, membershipId)) {
    throw new ApiError('last_owner', 'The shop has no other owner');
  }
}

function removeShop({ server, profile }) {
  server.shops = server.shops.filter((shop) => shop.profile !== profile);
}

export const teamRoutes = {
  'GET /shops/:id/memberships': ({ shop }) => {
    requireRole(shop, 'manager');
    return toSinglePage(shop.memberships);
  },
  'PATCH /shops/:id/memberships/:id': ({ shop, id, body }) => {
    const { role } = parseRequest(updateMembershipSchema, body);
    if (role !== 'owner') requireOtherOwner(shop, id);
    return Object.assign(getRow(shop.memberships, id), { role });
  },
  'POST /shops/:id/memberships/:id/staff': ({ shop, id }) => {
    const membership = getRow(shop.memberships, id);
    membership.staffId ??= shop.addStaffMember({
      displayName: membership.displayName,
    }).id;
    return { ...getRow(shop.staff, membership.staffId), serviceIds: [] };
  },
  'DELETE /shops/:id/memberships/:id': ({ shop, id }) => {
    requireOtherOwner(shop, id);
    const { staffId } = getRow(shop.memberships, id);
    if (staffId) getRow(shop.staff, staffId).active = false;
    deleteRow(shop.memberships, id);
    if (id === shop.membership.id) removeShop(shop);
  },
  'POST /shops/:id/transfer-ownership': ({ shop, body }) => {
    requireRole(shop, 'owner');
    const { membershipId } = parseRequest(transferOwnershipSchema, body);
    const recipient = getRow(shop.memberships, membershipId);
    recipient.role = 'owner';
    shop.membership.role = 'manager';
    return Object.assign(shop.profile, { ownerId: recipient.userId });
  },
  'DELETE /shops/:id': ({ shop }) => {
    requireNoUpcomingBookings(shop);
    removeShop(shop);
  },

  'GET /shops/:id/invites': ({ shop }) => {
    requireRole(shop, 'manager');
    return toSinglePage(shop.invites);
  },
  'POST /shops/:id/invites': ({ shop, body }) =>
    addInvite(shop, parseRequest(createInviteSchema, body)),
  'DELETE /shops/:id/invites/:id': ({ shop, id }) => {
    if (getRow(shop.invites, id).usedBy)
      throw new ApiError('already_member', `Invite ${id} is used`);
    deleteRow(shop.invites, id);
  },
  'POST /invites/redeem': ({ server, body }) => {
    const { code } = parseRequest(enterCodeSchema, body);
    const findInvite = (shop) =>
      shop?.invites.find((invite) => invite.code === code);
    if (server.shops.some(findInvite)) {
      throw new ApiError('already_member', 'The user is a member of the shop');
    }
    const shop = invitingShopByServer.get(server);
    const invite = findInvite(shop);
    if (!invite) throw new ApiError('invalid_code', 'code is unknown');

    const { id: userId, displayName } = server.user;
    invite.usedBy = userId;
    shop.membership = addTeamMember(shop, { role: invite.role, displayName });
    server.shops.push(shop);
    return Object.assign(shop.membership, { userId });
  },
};
