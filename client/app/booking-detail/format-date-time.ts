import type { Formatter } from '@dayline/core';

/** "Today, 11:00 AM" or "Sat, Jan 16, 11:00 AM" */
export function formatDateTime(
  formatter: Formatter,
  timestamp: string,
  today: string,
): string {
  const date = formatter.getDate(timestamp);
  return `${formatter.formatRelativeDate(date, today)}, ${formatter.formatTime(timestamp)}`;
}
