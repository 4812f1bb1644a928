import { countDates, DAYS_PER_WEEK, formatCount } from '@dayline/core';

/** `long` is for screen readers. */
export type LabelStyle = 'short' | 'long';

/** Largest first. A span uses the first unit whose `minDayCount` it reaches. */
const UNITS = [
  { long: 'year', short: 'yr', dayCount: 365, minDayCount: 715 },
  { long: 'month', short: 'mo', dayCount: 365 / 12, minDayCount: 88 },
  {
    long: 'week',
    short: 'wk',
    dayCount: DAYS_PER_WEEK,
    minDayCount: 2 * DAYS_PER_WEEK,
  },
];

/** "10 days", "5 wk" or "4 mo", rounded. */
export function formatDaySpan(dayCount: number, style: LabelStyle): string {
  const unit = UNITS.find(({ minDayCount }) => dayCount >= minDayCount);
  if (!unit) return formatCount(dayCount, 'day');
  const count = Math.round(dayCount / unit.dayCount);
  return style === 'long'
    ? formatCount(count, unit.long)
    : `${count} ${unit.short}`;
}

export function countDaysSince(date: string, today: string): number {
  return countDates(date, today) - 1;
}

export function describeLastVisit(
  daysSinceVisit: number,
  style: LabelStyle,
): string {
  if (daysSinceVisit <= 0) return 'Visited today';
  if (daysSinceVisit === 1) return 'Visited yesterday';
  return `Visited ${formatDaySpan(daysSinceVisit, style)} ago`;
}

export function describeOverdue(
  overdueDayCount: number,
  style: LabelStyle,
): string {
  return overdueDayCount > 0
    ? `${formatDaySpan(overdueDayCount, style)} overdue`
    : 'Due now';
}
