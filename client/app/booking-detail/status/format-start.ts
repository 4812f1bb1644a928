import type { Formatter } from '@dayline/core';

/** "11:00 AM", or "11:00 AM on Jan 9" unless that is `today`. */
export function formatStart(
  startAt: string,
  today: string,
  formatter: Formatter,
): string {
  const time = formatter.formatTime(startAt);
  const date = formatter.getDate(startAt);
  if (date === today) return time;
  return `${time} on ${formatter.formatDate(date, 'short')}`;
}
