import {
  canActForStaff,
  toSinglePage,
  type List,
  type Membership,
  type MembershipSummary,
  type UpdateUserRequest,
  type User,
} from '@dayline/core';
import { selectPendingCounts } from '../../models/bookings/bookings';
import { selectUnreadCounts } from '../../models/chat/conversations';
import { withTransaction } from '../../models/database';
import { selectMembershipsByUser } from '../../models/memberships';
import { updateUser } from '../../models/accounts/users';
import type { UserContext } from '../context';
import { requireUserLock } from './user-lock';

export async function editUser(
  { pool, user }: UserContext,
  changes: UpdateUserRequest,
): Promise<User> {
  if (Object.keys(changes).length === 0) return user;
  return withTransaction(pool, async (database) => {
    await requireUserLock(database, user.id);
    return updateUser(database, user.id, changes);
  });
}

export async function listOwnMemberships({
  database,
  user,
}: UserContext): Promise<List<MembershipSummary>> {
  const memberships = await selectMembershipsByUser(database, user.id);
  const shopIds = memberships.map((membership) => membership.shopId);
  const pendingCounts = await selectPendingCounts(database, shopIds);
  const unreadCounts = await selectUnreadCounts(database, shopIds);
  return toSinglePage(
    memberships.map((membership) => ({
      ...membership,
      pendingCount: sumVisibleCounts(
        membership,
        pendingCounts,
        (row) => row.bookingCount,
      ),
      unreadConversationCount: sumVisibleCounts(
        membership,
        unreadCounts,
        (row) => row.conversationCount,
      ),
    })),
  );
}

function sumVisibleCounts<Row extends { shopId: string; staffId: string }>(
  membership: Membership,
  rows: Row[],
  getCount: (row: Row) => number,
): number {
  return rows
    .filter(({ shopId }) => shopId === membership.shopId)
    .filter(({ staffId }) => canActForStaff(membership, staffId))
    .reduce((sum, row) => sum + getCount(row), 0);
}
