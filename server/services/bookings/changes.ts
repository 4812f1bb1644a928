/** What follows every write to a booking, in the same transaction. */
import { toTimestamp, type Booking } from '@dayline/core';
import { insertBookingEvents } from '../../models/bookings/events';
import type { Database } from '../../models/database';
import {
  publishLiveEvent,
  type BookingUpdatedEvent,
} from '../../models/live-events';
import type { UserContext } from '../context';
import { enqueueBookingNotifications } from '../notifications/enqueue';

export type BookingState = Pick<
  Booking,
  'id' | 'shopId' | 'staffId' | 'customerId' | 'status' | 'startAt'
>;

/** Notifications name what a change replaced. */
export type PreviousBookingState = BookingState &
  Pick<Booking, 'staffName' | 'serviceName'>;

/** A creation if `before` is null, a reschedule if the status stays, and otherwise a status move. */
export interface BookingChange {
  before: PreviousBookingState | null;
  after: BookingState;
  /** The caller tells the team about this and other changes in one notification. */
  isSummarized?: boolean;
}

interface BookingUpdate {
  before: BookingState | null;
  after: BookingState;
}

export function recordBookingChange(
  context: UserContext,
  change: BookingChange,
): Promise<void> {
  return recordBookingChanges(context, [change]);
}

/**
 * Logs each change as an event of `context.user`, and tells everyone whom it concerns.
 * `changes` are of different bookings of one shop, and add no query each.
 */
export async function recordBookingChanges(
  context: UserContext,
  changes: BookingChange[],
): Promise<void> {
  const { database, user, clock } = context;
  const at = toTimestamp(clock.getNowMs());
  const events = changes.map(({ before, after }) => {
    const isReschedule = before?.status === after.status;
    const isReassignment = isReschedule && before.staffId !== after.staffId;
    return {
      bookingId: after.id,
      fromStatus: before?.status ?? null,
      toStatus: after.status,
      fromStartAt: isReschedule ? before.startAt : null,
      toStartAt: isReschedule ? after.startAt : null,
      fromStaffId: isReassignment ? before.staffId : null,
      toStaffId: isReassignment ? after.staffId : null,
      actorId: user.id,
      at,
    };
  });
  await insertBookingEvents(database, events, changes.map(createUpdateEvent));
  await enqueueBookingNotifications(context, changes);
}

export function publishBookingUpdate(
  database: Database,
  update: BookingUpdate,
): Promise<void> {
  return publishLiveEvent(database, createUpdateEvent(update));
}

/** The event reaches those who could see the booking before the change too, so that it leaves their screens. */
export function createUpdateEvent({
  before,
  after,
}: BookingUpdate): BookingUpdatedEvent {
  const states = before ? [before, after] : [after];
  return {
    type: 'booking.updated',
    shopId: after.shopId,
    bookingId: after.id,
    staffIds: states.map(({ staffId }) => staffId),
    customerIds: states.flatMap(({ customerId }) => customerId ?? []),
  };
}
