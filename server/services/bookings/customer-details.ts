import {
  ApiError,
  createFieldError,
  hasRequiredName,
  toTimestamp,
  type BookingDetail,
  type UpdateBookingRequest,
} from '@dayline/core';
import { updateBooking } from '../../models/bookings/bookings';
import { upsertUser } from '../../models/accounts/users';
import {
  closeConversation,
  insertConversation,
} from '../../models/chat/booking-conversation';
import type { ShopContext } from '../context';
import { relinkBooking } from '../customer-links/correction';
import { enqueueNewCustomerNotifications } from '../notifications/enqueue';
import { withShopLock } from '../shop-lock';
import { publishBookingUpdate } from './changes';
import { getBookingDetail } from './read';
import { requireBooking } from './visibility';

export function editBookingCustomer(
  context: ShopContext,
  bookingId: string,
  changes: UpdateBookingRequest,
): Promise<BookingDetail> {
  if (Object.keys(changes).length === 0) {
    return getBookingDetail(context, bookingId);
  }
  return withShopLock(context, async (context) => {
    const { database, clock } = context;
    const booking = await requireBooking(context, bookingId);
    if (booking.source !== 'shop') {
      throw new ApiError(
        'booking_not_allowed',
        `A booking with source ${booking.source} keeps the details that its customer gave`,
      );
    }
    const corrected = { ...booking, ...changes };
    if (!hasRequiredName(corrected)) {
      throw createFieldError(
        'customerName',
        'customerName: is required with customerPhone or customerEmail',
      );
    }

    await relinkBooking(context, booking, corrected);
    const customerId =
      changes.customerEmail === undefined
        ? booking.customerId
        : await resolveCustomerId(context, changes.customerEmail);
    await updateBooking(database, bookingId, {
      ...changes,
      customerId,
      isWalkIn: booking.isWalkIn && corrected.customerName === '',
      updatedAt: toTimestamp(clock.getNowMs()),
    });
    const after = { ...booking, customerId };
    if (customerId !== booking.customerId) {
      await closeConversation(database, bookingId);
      await insertConversation(database, after);
      await enqueueNewCustomerNotifications(context, after);
    }
    await publishBookingUpdate(database, { before: booking, after });
    return getBookingDetail(context, bookingId);
  });
}

/** An unknown address gets a user too, so the shop cannot tell who has an account. */
export async function resolveCustomerId(
  { database, clock }: ShopContext,
  customerEmail: string | null | undefined,
): Promise<string | null> {
  if (!customerEmail) return null;
  const now = toTimestamp(clock.getNowMs());
  const user = await upsertUser(database, customerEmail, now);
  return user.id;
}
