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
    const { fromStaffName, toStaffName } = event;
    const staffChange =
      fromStaffName && `Moved from ${fromStaffName} to ${toStaffName}`;
    if (fromStartAt !== toStartAt) {
      const starts = `From: ${formatStart(fromStartAt)}\nTo: ${formatStart(toStartAt)}`;
      return {
        title: `Rescheduled${actorSuffix}`,
        detail: staffChange ? `${starts}\n${staffChange}` : starts,
      };
    }
    // An event from before staff names were logged has none either.
    if (!staffChange) {
      return { title: `Service or staff changed${actorSuffix}` };
    }
    return {
      title: staffChange,
      detail: event.actorName ? `Changed${actorSuffix}` : undefined,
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
