import { countDates, DAYS_PER_WEEK, type Formatter } from '@dayline/core';
import { isInProgress, type Period } from './periods';

/** "Last week", "December 2026" or "2026" */
export function getPeriodTitle(
  { unit, from }: Period,
  today: string,
  formatter: Formatter,
): string {
  if (unit !== 'week') return formatter.formatDate(from, unit);
  const weekCount = Math.floor((countDates(from, today) - 1) / DAYS_PER_WEEK);
  if (weekCount === 0) return 'This week';
  return weekCount === 1 ? 'Last week' : `${weekCount} weeks ago`;
}

/** "Jan 3 – Jan 9" or, while `period` is in progress, "Jan 3 – now". */
export function describePeriodDates(
  period: Period,
  today: string,
  formatter: Formatter,
): string {
  if (period.from === today) return 'Today so far';
  const firstDate = formatter.formatDate(period.from, 'short');
  if (isInProgress(period, today)) return `${firstDate} – now`;
  // Only a week's title lacks the year.
  return period.unit === 'week'
    ? formatter.formatDateRange(period.from, period.to, today)
    : `${firstDate} – ${formatter.formatDate(period.to, 'short')}`;
}

/** Completes "Compared with $3,850 …". */
export function describeComparisonRange(period: Period, today: string): string {
  return isInProgress(period, today)
    ? `by this time last ${period.unit}`
    : `the ${period.unit} before`;
}
