import { toTimestamp } from '@dayline/core';
import {
  selectUpcomingCustomerBookings,
  unlinkCustomerBookings,
} from '../../models/bookings/customer';
import { clearAccountEmail } from '../../models/customers/aliases';
import { withAdvisoryLocks } from '../../models/database/locks';
import { publishLiveEvents } from '../../models/live-events';
import { selectMembershipsByUser } from '../../models/memberships';
import { getShopLockName } from '../../models/shops';
import {
  acquireUserLock,
  deleteUser,
  selectShopIdsByUser,
} from '../../models/accounts/users';
import { createUpdateEvent } from '../bookings/changes';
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
  await cancelUpcomingBookings(context);
  const now = toTimestamp(clock.getNowMs());
  const unlinkedBookings = await unlinkCustomerBookings(database, user.id, now);
  await clearAccountEmail(database, user.email, unlinkedBookings);
  await deleteUser(database, user.id);
  await publishLiveEvents(database, [
    ...unlinkedBookings.map((after) =>
      createUpdateEvent({ before: { ...after, customerId: user.id }, after }),
    ),
    { type: 'session.ended', userId: user.id },
  ]);
  return true;
}

async function cancelUpcomingBookings(context: UserContext): Promise<void> {
  const { database, user, clock } = context;
  const bookings = await selectUpcomingCustomerBookings(
    database,
    user.id,
    clock.getNowMs(),
  );
  for (const booking of bookings) {
    await recordStatusChange(context, booking, {
      status: 'cancelled_by_customer',
    });
  }
}
