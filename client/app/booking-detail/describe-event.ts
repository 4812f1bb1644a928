import type { Booking, BookingEvent, BookingStatus } from '@dayline/core';

interface EventDescription {
  title: string;
  detail?: string;
}

const ACTION_BY_STATUS: Record<BookingStatus, string> = {
  pending: 'Requested',
  confirmed: 'Confirmed',
  declined: 'Declined',
  cancelled_by_shop: 'Cancelled',
  cancelled_by_customer: 'Cancelled by the customer',
  completed: 'Marked completed',
  no_show: 'Marked as a no-show',
};

/** Words one event of `booking` for its history. */
export function describeEvent(
  event: BookingEvent,
  booking: Booking,
  formatStart: (startAt: string) => string,
): EventDescription {
  const { fromStatus, toStatus, fromStartAt, toStartAt } = event;
  const actorSuffix = event.actorName ? ` by ${event.actorName}` : '';

  if (fromStatus === null) {
    const action = toStatus === 'pending' ? 'Requested' : 'Booked';
    const suffix = booking.source === 'customer' ? ' online' : actorSuffix;
    return { title: `${action}${suffix}` };
  }

  if (fromStartAt && toStartAt) {
    if (fromStartAt === toStartAt) {
      return { title: `Service or staff changed${actorSuffix}` };
    }
    return {
      title: `Rescheduled${actorSuffix}`,
      detail: `From: ${formatStart(fromStartAt)}\nTo: ${formatStart(toStartAt)}`,
    };
  }

  if (toStatus === 'cancelled_by_customer') {
    const isRecordedByTeam =
      event.actorName !== null && event.actorId !== booking.customerId;
    return {
      title: ACTION_BY_STATUS[toStatus],
      detail: isRecordedByTeam ? `Recorded${actorSuffix}` : undefined,
    };
  }

  return { title: `${ACTION_BY_STATUS[toStatus]}${actorSuffix}` };
}
