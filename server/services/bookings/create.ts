import {
  toTimestamp,
  type Booking,
  type BookingDetail,
  type BookingStatus,
  type CreateBookingRequest,
} from '@dayline/core';
import {
  findBookingIdByClientId,
  insertBooking,
} from '../../models/bookings/bookings';
import {
  NO_PROFILE_LINK,
  type ProfileLink,
} from '../../models/customers/links';
import type { ShopContext, ShopScopedContext, UserContext } from '../context';
import { linkTeamBooking } from '../customer-links/new-booking';
import { Creation } from '../results';
import { withShopLock } from '../shop-lock';
import { recordBookingChange } from './changes';
import { resolveCustomerId } from './customer-details';
import { getBookingDetail } from './read';
import { assignSlot } from './slots';

type NewBooking = Omit<CreateBookingRequest, 'customerProfileId'> &
  Pick<ProfileLink, 'suppliedProfileFields'> &
  Pick<Booking, 'customerId' | 'customerProfileId' | 'source'>;

export function createBooking(
  context: ShopContext,
  request: CreateBookingRequest,
): Promise<Creation<BookingDetail>> {
  return withShopLock(context, async (context) => {
    const existingId = await findRepeatedBookingId(context, 'shop', request);
    if (existingId) {
      const existing = await getBookingDetail(context, existingId);
      return new Creation(existing, { isRepeat: true });
    }

    const isWalkIn = request.customerName === '';
    const profileLink = isWalkIn
      ? NO_PROFILE_LINK
      : await linkTeamBooking(context, request);
    const customerId = await resolveCustomerId(context, request.customerEmail);
    const bookingId = await recordNewBooking(context, {
      ...request,
      ...profileLink,
      customerId,
      source: 'shop',
    });
    return new Creation(await getBookingDetail(context, bookingId));
  });
}

/** A `clientId` repeats only a request of the same user with the same `source`. */
export async function findRepeatedBookingId(
  { database, shop, user }: ShopScopedContext & UserContext,
  source: Booking['source'],
  { clientId }: Pick<CreateBookingRequest, 'clientId'>,
): Promise<string | undefined> {
  if (!clientId) return undefined;
  return findBookingIdByClientId(database, shop.id, {
    clientId,
    source,
    creatorId: user.id,
  });
}

/**
 * Checks the slot, writes a booking of the team or of a customer with its
 * conversation and event, and returns its id. Call it under the shop's lock.
 */
export async function recordNewBooking(
  context: ShopScopedContext & UserContext,
  newBooking: NewBooking,
): Promise<string> {
  const { database, shop, clock } = context;
  const { slotFields, confirmMode } = await assignSlot(context, newBooking);
  const status: BookingStatus =
    newBooking.source === 'shop' || confirmMode === 'auto'
      ? 'confirmed'
      : 'pending';
  const fields = {
    ...newBooking,
    ...slotFields,
    status,
    isWalkIn: newBooking.customerName === '',
    shopId: shop.id,
    currency: shop.currency,
    updatedAt: toTimestamp(clock.getNowMs()),
  };
  const booking = { ...fields, id: await insertBooking(database, fields) };
  await recordBookingChange(context, { before: null, after: booking });
  return booking.id;
}
