import {
  formatCount,
  type Booking,
  type GroupChoice,
  type StaffMember,
} from '@dayline/core';
import {
  listBookings,
  listCoveredBookings,
  listUnreachableCustomers,
} from './choices';

/** "Cover for all" or "Cover for 5 of 6" */
export function describeCoverage(choices: GroupChoice[]): string {
  const bookingCount = listBookings(choices).length;
  const coveredCount = listCoveredBookings(choices).length;
  if (coveredCount === 0) return `${bookingCount} not covered`;
  return coveredCount === bookingCount
    ? 'Cover for all'
    : `Cover for ${coveredCount} of ${bookingCount}`;
}

/** Says who learns that `bookings` are reassigned. A customer with several counts once. */
export function describeNotifications(bookings: Booking[]): string {
  const emailCount = new Set(
    bookings.flatMap(({ customerId }) => customerId ?? []),
  ).size;
  const noEmailCount = listUnreachableCustomers(bookings).length;
  const told = `${formatCount(emailCount, 'customer')} ${emailCount === 1 ? 'gets' : 'get'} an email.`;
  const notTold = `${noEmailCount === 1 ? 'has' : 'have'} no email and won't be told.`;
  if (noEmailCount === 0) return told;
  return emailCount === 0
    ? `${formatCount(noEmailCount, 'customer')} ${notTold}`
    : `${told} ${noEmailCount} ${notTold}`;
}

/** Says why no colleague can take `booking`. */
export function describeObstacle(
  { staffId, serviceId }: Booking,
  staff: StaffMember[],
): string {
  const isOfferedByColleague = staff.some(
    ({ id, active, serviceIds }) =>
      id !== staffId && active && serviceIds.includes(serviceId),
  );
  return isOfferedByColleague
    ? 'No colleague is free at this time'
    : 'No colleague offers this service';
}
