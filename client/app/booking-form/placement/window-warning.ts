import {
  formatCount,
  formatDuration,
  getWindowPosition,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type BookingWindow,
} from '@dayline/core';
import type { Warning } from './warnings';

/** Words why a customer could not book `startAt`. */
export function getWindowWarning(
  startAt: string,
  bookingWindow: BookingWindow,
): Warning {
  const { leadTimeMin, advanceDays } = bookingWindow;
  switch (getWindowPosition(Date.parse(startAt), bookingWindow)) {
    case 'past':
      return {
        title: 'This time has already passed',
        message: 'You can still use it, to record an earlier visit.',
      };
    case 'too_soon':
      return {
        title: 'This is short notice',
        message: `Customers have to book at least ${formatLeadTime(leadTimeMin)} ahead, but you can make an exception.`,
      };
    case 'too_far':
      return {
        title: 'This is a long way ahead',
        message: `Customers can book up to ${formatCount(advanceDays, 'day')} ahead, but you can make an exception.`,
      };
    // The server refused it: its clock or its settings differ from the phone's.
    case 'inside':
      return {
        title: "Customers can't book this time",
        message:
          "It's too soon or too far ahead for them, but you can make an exception.",
      };
  }
}

function formatLeadTime(leadTimeMin: number): string {
  if (leadTimeMin % MINUTES_PER_DAY === 0) {
    return formatCount(leadTimeMin / MINUTES_PER_DAY, 'day');
  }
  if (leadTimeMin % MINUTES_PER_HOUR === 0) {
    return formatCount(leadTimeMin / MINUTES_PER_HOUR, 'hour');
  }
  return formatDuration(leadTimeMin);
}
