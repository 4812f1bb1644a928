/** Which bookings a member may see. A colleague's booking does not exist for the staff role. */
import {
  canActForStaff,
  hasMinimumRole,
  type Booking,
  type Member,
} from '@dayline/core';
import { findBooking } from '../../models/bookings/bookings';
import type { ShopContext } from '../context';
import { createNotFoundError } from '../lookups';

export async function requireBooking(
  { database, shop, membership }: ShopContext,
  bookingId: string,
): Promise<Booking> {
  const booking = await findBooking(database, shop.id, bookingId);
  return requireVisibleBooking(membership, bookingId, booking);
}

export function requireVisibleBooking<Found extends Booking>(
  member: Member,
  bookingId: string,
  booking: Found | undefined,
): Found {
  if (!booking || !canActForStaff(member, booking.staffId)) {
    throw createNotFoundError('Booking', bookingId);
  }
  return booking;
}

/**
 * Returns the `staffIds` of a filter for the bookings that `member` may see,
 * narrowed to `requestedStaffId` if given. Undefined stands for everyone.
 */
export function getVisibleStaffIds(
  member: Member,
  requestedStaffId?: string,
): string[] | undefined {
  if (!requestedStaffId && hasMinimumRole(member, 'manager')) return undefined;
  const staffId = requestedStaffId ?? member.staffId;
  return staffId && canActForStaff(member, staffId) ? [staffId] : [];
}
