import { formatCount, type Booking, type BookingStatus } from '@dayline/core';
import { joinWithAnd } from '@/services/join-with-and';

export function describeCompletion(attendees: Booking[]): string {
  const bookings = formatCount(
    countByStatus(attendees, 'confirmed'),
    'booking',
  );
  const sentences = [
    `This marks ${bookings} completed, which is final. If someone didn't come, mark them as a no-show first.`,
  ];
  if (countByStatus(attendees, 'pending') > 0) {
    sentences.push("Requests that you haven't confirmed stay as they are.");
  }
  return sentences.join(' ');
}

/** "This cancels 3 bookings and declines 1 request." */
export function describeCancellation(attendees: Booking[]): string {
  const confirmedCount = countByStatus(attendees, 'confirmed');
  const pendingCount = countByStatus(attendees, 'pending');
  const effects = [
    ...(confirmedCount > 0
      ? [`cancels ${formatCount(confirmedCount, 'booking')}`]
      : []),
    ...(pendingCount > 0
      ? [`declines ${formatCount(pendingCount, 'request')}`]
      : []),
  ];
  return `This ${joinWithAnd(effects)}.`;
}

export function describeCancellationEmails(
  bookingCount: number,
  unreachableCount: number,
): string {
  if (unreachableCount === 0) return 'Everyone gets an email.';
  const people = formatCount(unreachableCount, 'person has', 'people have');
  const others =
    unreachableCount < bookingCount ? ' Everyone else gets one.' : '';
  return `${people} no email and won't be told.${others}`;
}

function countByStatus(bookings: Booking[], status: BookingStatus): number {
  return bookings.filter((booking) => booking.status === status).length;
}
