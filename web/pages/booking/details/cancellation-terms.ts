import {
  formatCount,
  getChangeDeadlineMs,
  toTimestamp,
  type Formatter,
  type PublicPage,
} from '@dayline/core';

interface CancellationTerms extends Pick<
  PublicPage['bookingSettings'],
  'confirmMode' | 'cancelCutoffHours'
> {
  startAt: string;
  nowMs: number;
}

/** Says until when the customer will be able to change a booking that starts at `startAt`. */
export function describeCancellation(
  { startAt, nowMs, confirmMode, cancelCutoffHours }: CancellationTerms,
  formatter: Formatter,
): string {
  const isRequest = confirmMode === 'manual';
  const deadlineMs = getChangeDeadlineMs(startAt, cancelCutoffHours);
  if (nowMs > deadlineMs) {
    const condition = isRequest ? " once it's confirmed" : '';
    return `This is less than ${formatCount(cancelCutoffHours, 'hour')} away, so to cancel or move it${condition}, message the shop.`;
  }

  const deadline = toTimestamp(deadlineMs);
  const date = formatter.formatDate(formatter.getDate(deadline), 'heading');
  const action = isRequest ? 'Cancel' : 'Cancel or reschedule';
  return `${action} online until ${formatter.formatTime(deadline)} on ${date}.`;
}
