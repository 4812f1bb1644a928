import type { BookingEvent } from '@dayline/core';
import type { BookingSnapshot } from '../../models/notifications/booking-snapshot';

/** Finds the event `eventId`, unless a notification of it would no longer be true. */
export function findCurrentEvent(
  { booking, events }: BookingSnapshot,
  eventId: string,
  nowMs: number,
): BookingEvent | undefined {
  const event = events.find(({ id }) => id === eventId);
  if (event?.toStatus !== booking.status) return undefined;
  if (event.toStartAt && event.toStartAt !== booking.startAt) return undefined;

  const endMs = Date.parse(booking.endAt);
  const hasEndedSinceEvent = Date.parse(event.at) < endMs && endMs <= nowMs;
  return booking.status === 'confirmed' && hasEndedSinceEvent
    ? undefined
    : event;
}
