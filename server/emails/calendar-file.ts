import { getBookingPath, type BookingStatus } from '@dayline/core';
import createCalendar, {
  ICalCalendarMethod,
  ICalEventStatus,
} from 'ical-generator';
import type { Attachment } from '../adapters/mailer';
import type { BookingSnapshot } from '../models/notifications/booking-snapshot';
import type { Settings } from '../settings';
import { toSingleLine } from './single-line';

const EVENT_STATUSES: Record<BookingStatus, ICalEventStatus> = {
  pending: ICalEventStatus.TENTATIVE,
  confirmed: ICalEventStatus.CONFIRMED,
  completed: ICalEventStatus.CONFIRMED,
  no_show: ICalEventStatus.CONFIRMED,
  declined: ICalEventStatus.CANCELLED,
  cancelled_by_shop: ICalEventStatus.CANCELLED,
  cancelled_by_customer: ICalEventStatus.CANCELLED,
};

export function renderCalendarFile(
  { publicUrl, mailFrom }: Settings,
  { shop, booking }: BookingSnapshot,
): Attachment {
  const status = EVENT_STATUSES[booking.status];
  // REQUEST would show Accept and Decline buttons that do not reach the shop.
  const method =
    status === ICalEventStatus.CANCELLED
      ? ICalCalendarMethod.CANCEL
      : ICalCalendarMethod.PUBLISH;
  const url = publicUrl + getBookingPath(booking.id);

  const calendar = createCalendar({
    method,
    prodId: '//Dayline//Bookings//EN',
  });
  calendar.createEvent({
    id: booking.id,
    sequence: booking.changeCount,
    stamp: booking.updatedAt,
    start: booking.startAt,
    end: booking.endAt,
    status,
    summary: `${booking.serviceName} at ${shop.name}`,
    location: toSingleLine(shop.addressText) || null,
    description: `With ${booking.staffName}\n${url}`,
    url,
    // Not the shop's name: the library writes a quote in this parameter as \", which is invalid.
    organizer: { name: 'Dayline', email: extractAddress(mailFrom) },
  });
  return {
    filename: 'booking.ics',
    contentType: `text/calendar; charset=utf-8; method=${method}`,
    content: `${calendar.toString()}\r\n`,
  };
}

/** Takes "Name <address>" or a bare address. */
function extractAddress(mailbox: string): string {
  return mailbox.match(/<(.+)>/)?.[1] ?? mailbox;
}
