import {
  toTimestamp,
  type BookingDetail,
  type CreateBookingRequest,
} from '@dayline/core';
import {
  findBookingIdByClientId,
  insertBooking,
} from '../../models/bookings/bookings';
import { insertBookingEvent } from '../../models/bookings/events';
import type { ShopContext } from '../context';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';
import { resolveCustomerId } from './customer';
import { getBookingDetail } from './read';
import { assignSlot } from './slots';

export function createBooking(
  context: ShopContext,
  request: CreateBookingRequest,
): Promise<Creation<BookingDetail>> {
  return withShopLock(context, async (context) => {
    const { database, shop, user, clock } = context;
    const { clientId, partySize = 1 } = request;
    const existingId =
      clientId && (await findBookingIdByClientId(database, shop.id, clientId));
    if (existingId) {
      const existing = await getBookingDetail(context, existingId);
      return new Creation(existing, { isRepeat: true });
    }
    const assignment = await assignSlot(context, { ...request, partySize });

    const now = toTimestamp(clock.getNowMs());
    const bookingId = await insertBooking(database, {
      ...assignment,
      shopId: shop.id,
      clientId,
      customerId: await resolveCustomerId(context, request.customerEmail),
      customerName: request.customerName,
      customerPhone: request.customerPhone,
      customerEmail: request.customerEmail,
      note: request.note,
      partySize,
      currency: shop.currency,
      status: 'confirmed',
      source: 'shop',
      updatedAt: now,
    });
    await insertBookingEvent(database, {
      bookingId,
      toStatus: 'confirmed',
      actorId: user.id,
      at: now,
    });
    return new Creation(await getBookingDetail(context, bookingId));
  });
}
