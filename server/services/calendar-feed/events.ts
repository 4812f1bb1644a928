import { createHash } from 'node:crypto';
import { getCustomerLabel, type TimeBlock } from '@dayline/core';
import type { FeedBooking } from '../../models/schedule/calendar-feeds';

interface EventContent {
  startAt: string;
  endAt: string;
  title: string;
  descriptionLines: string[];
  isTentative: boolean;
}

export interface FeedEvent extends EventContent {
  uid: string;
  /** Null for an event whose `uid` changes with its content. */
  revisedAt: string | null;
}

type Attendees = [FeedBooking, ...FeedBooking[]];

/** Earliest first. */
export function listFeedEvents(
  bookings: FeedBooking[],
  timeBlocks: TimeBlock[],
): FeedEvent[] {
  const appointments = bookings.filter(({ capacity }) => capacity === 1);
  const classes = groupByClass(bookings.filter(({ capacity }) => capacity > 1));
  return [
    ...appointments.map(toAppointmentEvent),
    ...classes.map(toClassEvent),
    ...timeBlocks.map(toTimeBlockEvent),
  ].sort((first, second) => first.startAt.localeCompare(second.startAt));
}

/** Returns 128 bits of the SHA-256 of `value`'s JSON, in hexadecimal. */
export function hashJson(value: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(value));
  return hash.digest('hex').slice(0, 32);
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

function getClassKey({ serviceId, staffId, startAt }: FeedBooking): string {
  return `${serviceId}-${staffId}-${Date.parse(startAt)}`;
}

function groupByClass(bookings: FeedBooking[]): Attendees[] {
  const attendeesByKey = new Map<string, Attendees>();
  for (const booking of bookings) {
    const key = getClassKey(booking);
    const attendees = attendeesByKey.get(key);
    if (attendees) attendees.push(booking);
    else attendeesByKey.set(key, [booking]);
  }
  return [...attendeesByKey.values()];
}

function toClassEvent(attendees: Attendees): FeedEvent {
  const [booking] = attendees;
  const headCount = attendees.reduce(
    (sum, { partySize }) => sum + partySize,
    0,
  );
  return createImmutableEvent(getClassKey(booking), {
    startAt: booking.startAt,
    endAt: booking.endAt,
    title: `${booking.serviceName} · ${headCount} of ${booking.capacity} booked`,
    descriptionLines: attendees.map(describeAttendee).sort(),
    isTentative: attendees.every(({ status }) => status === 'pending'),
  });
}

/** "Ava Chen", or "Ava Chen +2 (request)" */
function describeAttendee(booking: FeedBooking): string {
  const guests = booking.partySize > 1 ? ` +${booking.partySize - 1}` : '';
  const request = booking.status === 'pending' ? ' (request)' : '';
  return getCustomerLabel(booking) + guests + request;
}

function toTimeBlockEvent(timeBlock: TimeBlock): FeedEvent {
  return createImmutableEvent(timeBlock.id, {
    startAt: timeBlock.startAt,
    endAt: timeBlock.endAt,
    title: timeBlock.label || 'Blocked',
    descriptionLines: [],
    isTentative: false,
  });
}

/**
 * A calendar app may ignore a change that does not raise the SEQUENCE, and nothing
 * records when a time block changed or an attendee left a class. So a change gives
 * such an event a new UID, and the app replaces it.
 */
function createImmutableEvent(key: string, content: EventContent): FeedEvent {
  return { ...content, uid: hashJson([key, content]), revisedAt: null };
}
