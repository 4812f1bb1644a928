/** Which bookings a customer may reach: their own, whatever the status and visibility of the shop. */
import {
  findCustomerBooking,
  findCustomerBookingShopId,
  type StoredCustomerBooking,
} from '../../models/bookings/customer';
import type { ShopScopedContext, UserContext } from '../context';
import { createNotFoundError } from '../lookups';
import { withShopTransaction } from '../shop-lock';

export async function requireOwnBooking(
  { database, user }: UserContext,
  bookingId: string,
): Promise<StoredCustomerBooking> {
  const booking = await findCustomerBooking(database, user.id, bookingId);
  if (!booking) throw createNotFoundError('Booking', bookingId);
  return booking;
}

/** Runs `work` in `withShopTransaction`, with the caller's booking as it is under the lock. */
export async function withOwnBookingLock<Result>(
  context: UserContext,
  bookingId: string,
  work: (
    lockedContext: ShopScopedContext & UserContext,
    booking: StoredCustomerBooking,
  ) => Promise<Result>,
): Promise<Result> {
  const { database, user } = context;
  const shopId = await findCustomerBookingShopId(database, user.id, bookingId);
  if (!shopId) throw createNotFoundError('Booking', bookingId);
  return withShopTransaction(context, shopId, async (context) => {
    // The booking can have been deleted or linked to someone else before the lock.
    const booking = await requireOwnBooking(context, bookingId);
    return work({ ...context, shop: booking.shop }, booking);
  });
}
