import {
  ApiError,
  INVITE_LIFETIME_DAYS,
  MS_PER_DAY,
  toSinglePage,
  toTimestamp,
  type CreateInviteRequest,
  type Invite,
  type List,
} from '@dayline/core';
import {
  deleteInvite,
  deleteUnusedInvitesByStaff,
  findInviteByClientId,
  findInviteByCode,
  insertInvite,
  selectUnexpiredInvites,
} from '../../models/invites';
import { findMembershipByStaff } from '../../models/memberships';
import { generateUnusedCode } from '../codes';
import type { ShopContext } from '../context';
import { requireInvite, requireStaffMember } from '../lookups';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';

const INVITE_LIFETIME_MS = INVITE_LIFETIME_DAYS * MS_PER_DAY;

export async function listInvites({
  database,
  shop,
  clock,
}: ShopContext): Promise<List<Invite>> {
  const now = toTimestamp(clock.getNowMs());
  return toSinglePage(await selectUnexpiredInvites(database, shop.id, now));
}

export function createInvite(
  context: ShopContext,
  request: CreateInviteRequest,
): Promise<Creation<Invite>> {
  return withShopLock(context, async (context) => {
    const { database, shop, membership, clock } = context;
    const { clientId, staffId } = request;
    const existing =
      clientId && (await findInviteByClientId(database, shop.id, clientId));
    if (existing) return new Creation(existing, { isRepeat: true });

    if (staffId) {
      await requireStaffWithoutAccount(context, staffId);
      await deleteUnusedInvitesByStaff(database, shop.id, staffId);
    }
    const invite = await insertInvite(database, {
      ...request,
      shopId: shop.id,
      code: await generateUnusedCode((code) =>
        findInviteByCode(database, code),
      ),
      senderMembershipId: membership.id,
      expiresAt: toTimestamp(clock.getNowMs() + INVITE_LIFETIME_MS),
    });
    return new Creation(invite);
  });
}

export function removeInvite(
  context: ShopContext,
  inviteId: string,
): Promise<void> {
  return withShopLock(context, async (context) => {
    const { usedBy } = await requireInvite(context, inviteId);
    // Success would suggest that the person was kept out.
    if (usedBy) {
      throw new ApiError(
        'already_member',
        `Invite ${inviteId} was redeemed by user ${usedBy}`,
      );
    }
    await deleteInvite(context.database, inviteId);
  });
}

async function requireStaffWithoutAccount(
  context: ShopContext,
  staffId: string,
): Promise<void> {
  const { database, shop } = context;
  await requireStaffMember(context, staffId);
  if (await findMembershipByStaff(database, shop.id, staffId)) {
    throw new ApiError(
      'already_member',
      `staffId ${staffId} already belongs to a membership`,
    );
  }
}
