import { signIn } from './accounts';
import { readBody, readItems } from './client';
import { createMemberClient } from './shops';

export function postInvite(member, fields = {}) {
  return member.post('/invites', { role: 'staff', ...fields });
}

export function createInvite(shop, fields, member = shop.owner) {
  return readBody(postInvite(member, fields));
}

export function postRedeem(account, { code }) {
  return account.post('/invites/redeem', { code });
}

export async function redeemAsNewUser(invite) {
  return postRedeem(await signIn(), invite);
}

/** Makes `account` a member through an invite, and returns their shop client. */
export async function joinShop(shop, account, fields) {
  const invite = await createInvite(shop, fields);
  const membership = await readBody(postRedeem(account, invite));
  return createMemberClient(account, membership);
}

export function patchRole(member, { membershipId }, role) {
  return member.patch(`/memberships/${membershipId}`, { role });
}

/** Removes `target`; without one, `member` leaves. */
export function deleteMembership(member, target = member) {
  return member.delete(`/memberships/${target.membershipId}`);
}

export function postTransfer(member, { membershipId }) {
  return member.post('/transfer-ownership', { membershipId });
}

/** Returns the role of each member of the shop, in the order joined. */
export async function listRoles(member) {
  const teamMembers = await readItems(member.get('/memberships'));
  return teamMembers.map(({ role }) => role);
}

export async function getStaffMember(member, staffId) {
  const staff = await readItems(member.get('/staff'));
  return staff.find(({ id }) => id === staffId);
}

export async function getOwnerId(member) {
  const { ownerId } = await readBody(member.get(''));
  return ownerId;
}
