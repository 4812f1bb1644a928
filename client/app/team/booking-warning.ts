import type { StaffMember } from '@dayline/core';

/** Returns why customers cannot book the staff member, or null if they can. */
export function getBookingWarning({
  active,
  serviceIds,
}: StaffMember): string | null {
  if (!active) return 'Not taking bookings';
  return serviceIds.length === 0 ? "Can't be booked: no services" : null;
}
