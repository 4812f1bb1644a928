import {
  addDays,
  getCancelRefusal,
  getChangeDeadlineMs,
  getRescheduleRefusal,
  type CustomerBooking,
  type Formatter,
} from '@dayline/core';

interface PolicyContext {
  nowMs: number;
  formatter: Formatter;
  /** The shop's timezone; null if the viewer is in it. */
  timezoneName: string | null;
}

/** Says until when a pending or confirmed `booking` can be changed, or what to do instead. */
export function describeChangePolicy(
  booking: CustomerBooking,
  context: PolicyContext,
): string {
  if (booking.status === 'pending') {
    return 'You can change this request until the shop answers.';
  }
  if (getCancelRefusal(booking, context.nowMs)) {
    return "It's too late to change this booking online. To move or cancel it, message the shop.";
  }
  const deadline = describeDeadline(booking, context);
  return getRescheduleRefusal(booking, context.nowMs)
    ? `You can cancel until ${deadline}. For another time, message the shop.`
    : `You can change this booking until ${deadline}.`;
}

/** "10:30 PM today" or "9:00 AM Pacific Time on Mon, Jan 11" */
function describeDeadline(
  { startAt, bookingSettings }: CustomerBooking,
  { nowMs, formatter, timezoneName }: PolicyContext,
): string {
  const deadlineAt = new Date(
    getChangeDeadlineMs(startAt, bookingSettings.cancelCutoffHours),
  ).toISOString();
  const time = [formatter.formatTime(deadlineAt), timezoneName]
    .filter(Boolean)
    .join(' ');
  const date = formatter.getDate(deadlineAt);
  const today = formatter.getDate(new Date(nowMs).toISOString());
  if (date === today) return `${time} today`;
  if (date === addDays(today, 1)) return `${time} tomorrow`;
  return `${time} on ${formatter.formatRelativeDate(date, today)}`;
}
