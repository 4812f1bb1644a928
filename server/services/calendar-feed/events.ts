import { getCustomerLabel, type TimeBlock } from '@dayline/core';
import type { FeedBooking } from '../../models/schedule/calendar-feeds';

export interface FeedEvent {
  uid: string;
  startAt: string;
  endAt: string;
  title: string;
  descriptionLines: string[];
  isTentative: boolean;
  /** Never earlier than the event's last change. */
  revisedAt: string;
}

type Attendees = [FeedBooking, ...FeedBooking[]];

/**
 * Nothing records when a time block last changed, or when an attendee left a
 * class, so those events count as revised `now`.
 */
export function listFeedEvents(
  bookings: FeedBooking[],
  timeBlocks: TimeBlock[],
  now: string,
): FeedEvent[] {
  const appointments = bookings.filter(({ capacity }) => capacity === 1);
  const classes = groupByClass(bookings.filter(({ capacity }) => capacity > 1));
  return [
    ...appointments.map(toAppointmentEvent),
    ...classes.map((attendees) => toClassEvent(attendees, now)),
    ...timeBlocks.map((timeBlock) => toTimeBlockEvent(timeBlock, now)),
  ];
}

function toAppointmentEvent(booking: FeedBooking): FeedEvent {
  const isTentative = booking.status === 'pending';
  const title = `${getCustomerLabel(booking)} · ${booking.serviceName}`;
  return {
    uid: booking.id,
    startAt: booking.startAt,
    endAt: booking.endAt,
    // Not every calendar app draws a tentative event differently.
    title: isTentative ? `Request: ${title}` : title,
    descriptionLines: [],
    isTentative,
    revisedAt: booking.updatedAt,
  };
}

function getClassUid({ serviceId, staffId, startAt }: FeedBooking): string {
  return `${serviceId}-${staffId}-${Date.parse(startAt)}`;
}

function groupByClass(bookings: FeedBooking[]): Attendees[] {
  const attendeesByUid = new Map<string, Attendees>();
  for (const booking of bookings) {
    const uid = getClassUid(booking);
    const attendees = attendeesByUid.get(uid);
    if (attendees) attendees.push(booking);
    else attendeesByUid.set(uid, [booking]);
  }
  return [...attendeesByUid.values()];
}

function toClassEvent(attendees: Attendees, now: string): FeedEvent {
  const [booking] = attendees;
  const headCount = attendees.reduce(
    (sum, { partySize }) => sum + partySize,
    0,
  );
  return {
    uid: getClassUid(booking),
    startAt: booking.startAt,
    endAt: booking.endAt,
    title: `${booking.serviceName} · ${headCount} of ${booking.capacity} booked`,
    descriptionLines: attendees.map(describeAttendee).sort(),
    isTentative: attendees.every(({ status }) => status === 'pending'),
    revisedAt: now,
  };
}

/** "Ava Chen", or "Ava Chen +2 (request)" */
function describeAttendee(booking: FeedBooking): string {
  const guests = booking.partySize > 1 ? ` +${booking.partySize - 1}` : '';
  const request = booking.status === 'pending' ? ' (request)' : '';
  return getCustomerLabel(booking) + guests + request;
}

function toTimeBlockEvent(timeBlock: TimeBlock, now: string): FeedEvent {
  return {
    uid: timeBlock.id,
    startAt: timeBlock.startAt,
    endAt: timeBlock.endAt,
    title: timeBlock.label || 'Blocked',
    descriptionLines: [],
    isTentative: false,
    revisedAt: now,
  };
}
