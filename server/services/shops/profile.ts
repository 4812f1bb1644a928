import {
  DEFAULT_BOOKING_SETTINGS,
  toTimestamp,
  type CreateShopRequest,
  type Shop,
  type UpdateShopRequest,
} from '@dayline/core';
import { insertBookingSettings } from '../../models/schedule/booking-settings';
import { withTransaction } from '../../models/database';
import { insertMembership } from '../../models/memberships';
import {
  acquireShopCreationLock,
  findShopByClientId,
  insertShop,
  updateShop,
} from '../../models/shops';
import { requireUserLock } from '../accounts/user-lock';
import { requireNoUpcomingBookings } from '../bookings/upcoming';
import type { ShopContext, UserContext } from '../context';
import { Creation } from '../results';
import { moveTimeBlocksToTimezone } from '../schedule/time-blocks';
import { withShopLock } from '../shop-lock';
import { createStaffMemberForUser } from '../team/member-staff';
import { changeCurrency } from './currency';
import { generateSlug } from './slug';

export function createShop(
  context: UserContext,
  request: CreateShopRequest,
): Promise<Creation<Shop>> {
  const { pool, user, clock } = context;
  return withTransaction(pool, async (database) => {
    await requireUserLock(database, user.id);
    await acquireShopCreationLock(database);
    const existing =
      request.clientId &&
      (await findShopByClientId(database, user.id, request.clientId));
    if (existing) return new Creation(existing, { isRepeat: true });

    const createdAt = toTimestamp(clock.getNowMs());
    const shop = await insertShop(database, {
      ...request,
      slug: await generateSlug(database, request.name, user.id),
      ownerId: user.id,
      createdAt,
    });
    await insertBookingSettings(database, {
      ...DEFAULT_BOOKING_SETTINGS,
      shopId: shop.id,
    });
    await insertMembership(database, {
      shopId: shop.id,
      userId: user.id,
      role: 'owner',
      staffId: await createStaffMemberForUser(database, shop.id, user),
      createdAt,
    });
    return new Creation(shop);
  });
}

export function editShop(
  context: ShopContext,
  changes: UpdateShopRequest,
): Promise<Shop> {
  return withShopLock(context, async (context) => {
    const { database, shop } = context;
    const editedShop = { ...shop, ...changes };
    if (editedShop.timezone !== shop.timezone) {
      await requireNoUpcomingBookings(
        context,
        `change timezone to ${editedShop.timezone}`,
      );
      await moveTimeBlocksToTimezone(context, editedShop.timezone);
    }
    if (editedShop.currency !== shop.currency) {
      await changeCurrency(context, editedShop.currency);
    }
    return updateShop(database, editedShop);
  });
}
