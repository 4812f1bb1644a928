import {
  ApiError,
  MAX_UPCOMING_CUSTOMER_BOOKINGS,
  type CreateCustomerBookingRequest,
  type CustomerBooking,
} from '@dayline/core';
import { updateMissingDisplayName } from '../../models/accounts/users';
import { countSelfMadeBookings } from '../../models/bookings/customer';
import { findRepeatedBookingId, recordNewBooking } from '../bookings/create';
import type { CustomerContext } from '../context';
import { linkCustomerBooking } from '../customer-links/new-booking';
import { withPageLock } from '../public-page/access';
import { Creation } from '../results';
import { getCustomerBooking } from './read';

export function createCustomerBooking(
  context: CustomerContext,
  request: CreateCustomerBookingRequest,
): Promise<Creation<CustomerBooking>> {
  return withPageLock(context, async (context) => {
    const { database, user } = context;
    const existingId = await findRepeatedBookingId(
      context,
      'customer',
      request,
    );
    if (existingId) {
      const existing = await getCustomerBooking(context, existingId);
      return new Creation(existing, { isRepeat: true });
    }
    const newBooking = { ...request, customerEmail: user.email };
    const profileLink = await linkCustomerBooking(context, newBooking);
    await requireBelowBookingLimit(context);

    const bookingId = await recordNewBooking(context, {
      ...newBooking,
      ...profileLink,
      customerId: user.id,
      source: 'customer',
    });
    if (!user.displayName) {
      await updateMissingDisplayName(database, user.id, request.customerName);
    }
    return new Creation(await getCustomerBooking(context, bookingId));
  });
}

async function requireBelowBookingLimit({
  database,
  shop,
  user,
  clock,
}: CustomerContext): Promise<void> {
  const bookingCount = await countSelfMadeBookings(
    database,
    shop.id,
    user.id,
    clock.getNowMs(),
  );
  if (bookingCount >= MAX_UPCOMING_CUSTOMER_BOOKINGS) {
    throw new ApiError(
      'booking_not_allowed',
      `The limit of ${MAX_UPCOMING_CUSTOMER_BOOKINGS} upcoming self-made bookings per customer and shop is reached`,
      { limit: MAX_UPCOMING_CUSTOMER_BOOKINGS },
    );
  }
}
