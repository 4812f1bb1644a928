import {
  DEFAULT_BOOKING_SETTINGS,
  LENGTH_BOUNDS,
  toTimestamp,
  type CreateShopRequest,
  type Shop,
  type UpdateShopRequest,
  type User,
} from '@dayline/core';
import { insertBookingSettings } from '../../models/booking-settings';
import { withTransaction } from '../../models/database';
import { insertMembership } from '../../models/memberships';
import {
  acquireShopCreationLock,
  findShopByClientId,
  insertShop,
  updateShop,
} from '../../models/shops';
import { insertStaffMember } from '../../models/staff';
import { requireNoUpcomingBookings } from '../bookings/upcoming';
import type { ShopContext, UserContext } from '../context';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';
import { changeCurrency } from './currency';
import { generateSlug } from './slug';

export function createShop(
  context: UserContext,
  request: CreateShopRequest,
): Promise<Creation<Shop>> {
  const { pool, user, clock } = context;
  return withTransaction(pool, async (database) => {
    await acquireShopCreationLock(database);
    const existing =
      request.clientId &&
      (await findShopByClientId(database, user.id, request.clientId));
    if (existing) return new Creation(existing, { isRepeat: true });

    const createdAt = toTimestamp(clock.getNowMs());
    const shop = await insertShop(database, {
      ...request,
      slug: await generateSlug(database, request.name),
      ownerId: user.id,
      createdAt,
    });
    await insertBookingSettings(database, {
      ...DEFAULT_BOOKING_SETTINGS,
      shopId: shop.id,
    });
    const staffMember = await insertStaffMember(database, shop.id, {
      displayName: getInitialStaffName(user),
    });
    await insertMembership(database, {
      shopId: shop.id,
      userId: user.id,
      role: 'owner',
      staffId: staffMember.id,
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
    }
    if (editedShop.currency !== shop.currency) {
      await changeCurrency(context, editedShop.currency);
    }
    return updateShop(database, editedShop);
  });
}

function getInitialStaffName({ displayName, email }: User): string {
  const localPart = email.slice(0, email.indexOf('@'));
  return displayName || localPart.slice(0, LENGTH_BOUNDS.name.max);
}
