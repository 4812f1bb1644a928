import {
  toTimestamp,
  type BookingDetail,
  type CreateBookingRequest,
} from '@dayline/core';
import {
  findBookingIdByClientId,
  insertBooking,
} from '../../models/bookings/bookings';
import { insertConversation } from '../../models/chat/booking-conversation';
import type { ShopContext } from '../context';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';
import { recordBookingChange } from './changes';
import { resolveCustomerId } from './customer';
import { getBookingDetail } from './read';
import { assignSlot } from './slots';

export function createBooking(
  context: ShopContext,
  request: CreateBookingRequest,
): Promise<Creation<BookingDetail>> {
  return withShopLock(context, async (context) => {
    const { database, shop, clock } = context;
    const { clientId, partySize = 1 } = request;
    const existingId =
      clientId && (await findBookingIdByClientId(database, shop.id, clientId));
    if (existingId) {
      const existing = await getBookingDetail(context, existingId);
      return new Creation(existing, { isRepeat: true });
    }
    const assignment = await assignSlot(context, { ...request, partySize });

    const fields = {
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
      updatedAt: toTimestamp(clock.getNowMs()),
    } as const;
    const booking = { ...fields, id: await insertBooking(database, fields) };
    await insertConversation(database, booking);
    await recordBookingChange(context, { before: null, after: booking });
    return new Creation(await getBookingDetail(context, booking.id));
  });
}
