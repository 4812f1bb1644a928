import type { ServerDependencies } from '../../dependencies';
import { renderCalendarFile } from '../../emails/calendar-file';
import { findBookingSnapshot } from '../../models/notifications/booking-snapshot';
import { createNotFoundError } from '../lookups';

/** Returns the iCalendar file that the booking's emails attach. The caller checks access. */
export async function renderCalendarEvent(
  { database, settings }: ServerDependencies,
  bookingId: string,
): Promise<string> {
  const snapshot = await findBookingSnapshot(database, bookingId);
  if (!snapshot) throw createNotFoundError('Booking', bookingId);
  return renderCalendarFile(settings, snapshot).content;
}
