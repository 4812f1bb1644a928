import {
  ApiError,
  INVITE_LIFETIME_DAYS,
  toTimestamp,
  type EnterCodeRequest,
  type Invite,
  type Membership,
} from '@dayline/core';
import { withAdvisoryLocks } from '../../models/database/locks';
import {
  findInvite,
  findInviteByCode,
  updateInviteUse,
} from '../../models/invites';
import {
  findMembershipByUser,
  insertMembership,
} from '../../models/memberships';
import { getShopLockName } from '../../models/shops';
import { requireUserLock } from '../accounts/user-lock';
import { withGuessLimit } from '../codes';
import type { UserContext } from '../context';
import { Creation } from '../results';
import { publishScheduleUpdate } from '../schedule/changes';
import { createStaffMemberForUser } from './member-staff';

export async function redeemInvite(
  context: UserContext,
  { code }: EnterCodeRequest,
): Promise<Creation<Membership>> {
  const invite = await withGuessLimit(context, (database) =>
    findInviteByCode(database, code),
  );
  if (!invite) throw createInvalidCodeError();

  const lockName = getShopLockName(invite.shopId);
  return withAdvisoryLocks(context.pool, [lockName], async (database) => {
    await requireUserLock(database, context.user.id);
    return new Creation(await joinShop({ ...context, database }, invite));
  });
}

/** Reads the invite again, as it can be used or revoked during the wait for the shop's lock. */
async function joinShop(
  { database, user, clock }: UserContext,
  { id: inviteId, shopId }: Invite,
): Promise<Membership> {
  if (await findMembershipByUser(database, shopId, user.id)) {
    throw new ApiError(
      'already_member',
      `User ${user.id} is already a member of shop ${shopId}`,
    );
  }
  const nowMs = clock.getNowMs();
  const invite = await findInvite(database, shopId, inviteId);
  if (!invite || invite.usedBy || Date.parse(invite.expiresAt) <= nowMs) {
    throw createInvalidCodeError();
  }

  await updateInviteUse(database, inviteId, user.id);
  const staffId =
    invite.staffId ?? (await createStaffMemberForUser(database, shopId, user));
  await publishScheduleUpdate({ database, shop: { id: shopId } });
  return insertMembership(database, {
    shopId,
    userId: user.id,
    role: invite.role,
    staffId,
    createdAt: toTimestamp(nowMs),
  });
}

function createInvalidCodeError(): ApiError {
  return new ApiError(
    'invalid_code',
    `code is unknown, already used, revoked or past its ${INVITE_LIFETIME_DAYS} days`,
  );
}
