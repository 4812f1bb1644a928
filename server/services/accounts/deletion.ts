import { toTimestamp } from '@dayline/core';
import {
  selectCustomerBookings,
  unlinkCustomerBookings,
} from '../../models/bookings/customer';
import { withAdvisoryLocks } from '../../models/database/locks';
import { publishLiveEvent } from '../../models/live-events';
import { selectMembershipsByUser } from '../../models/memberships';
import { getShopLockName } from '../../models/shops';
import {
  acquireUserLock,
  deleteUser,
  selectShopIdsByUser,
} from '../../models/accounts/users';
import { publishBookingUpdate } from '../bookings/changes';
import { recordStatusChange } from '../bookings/status';
import type { UserContext } from '../context';
import { endMembership } from '../team/memberships';

export async function removeUser(context: UserContext): Promise<void> {
  let isRemoved = false;
  while (!isRemoved) {
    const shopIds = await selectShopIdsByUser(
      context.database,
      context.user.id,
    );
    const lockNames = shopIds.map(getShopLockName);
    isRemoved = await withAdvisoryLocks(context.pool, lockNames, (database) =>
      attemptRemoval({ ...context, database }, shopIds),
    );
  }
}

/**
 * Locks the user after `lockedShopIds`, an order that cannot deadlock.
 * Returns false, with nothing changed, if another shop added a reference to the
 * user in the meantime, since its lock can no longer be taken in that order.
 */
async function attemptRemoval(
  context: UserContext,
  lockedShopIds: string[],
): Promise<boolean> {
  const { database, user, clock } = context;
  await acquireUserLock(database, user.id, 'update');
  const shopIds = await selectShopIdsByUser(database, user.id);
  if (shopIds.some((shopId) => !lockedShopIds.includes(shopId))) return false;

  for (const membership of await selectMembershipsByUser(database, user.id)) {
    await endMembership(database, membership);
  }
  for (const shopId of shopIds) {
    await cancelUpcomingBookings(context, shopId);
    await publishUnlinkedBookings(context, shopId);
  }
  const now = toTimestamp(clock.getNowMs());
  await unlinkCustomerBookings(database, user.id, now);
  await deleteUser(database, user.id);
  await publishLiveEvent(database, { type: 'session.ended', userId: user.id });
  return true;
}

/** Every booking of the user loses its account, which closes its conversation. */
async function publishUnlinkedBookings(
  { database, user }: UserContext,
  shopId: string,
): Promise<void> {
  const bookings = await selectCustomerBookings(database, shopId, user.id, {});
  for (const before of bookings) {
    const after = { ...before, customerId: null };
    await publishBookingUpdate(database, { before, after });
  }
}

async function cancelUpcomingBookings(
  context: UserContext,
  shopId: string,
): Promise<void> {
  const { database, user, clock } = context;
  const bookings = await selectCustomerBookings(database, shopId, user.id, {
    upcomingAtMs: clock.getNowMs(),
  });
  for (const booking of bookings) {
    await recordStatusChange(context, booking, {
      status: 'cancelled_by_customer',
    });
  }
}
