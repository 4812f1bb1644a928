import {
  DAYS_PER_WEEK,
  listDates,
  type Formatter,
  type Insights,
} from '@dayline/core';
import type { Period } from '../period/periods';

export interface RevenueBar {
  /** "Thursday, Jan 7" or "January 2027" */
  label: string;
  /** Empty where a month's bars leave no room for one. */
  axisLabel: string;
  revenueMinor: number;
  completedCount: number;
  isFuture: boolean;
}

/** Lists a bar for each day of `period`, or for each month of a year. `days` ends today. */
export function listRevenueBars(
  period: Period,
  days: Insights['days'],
  formatter: Formatter,
): RevenueBar[] {
  const dates = listDates(period.from, period.to);
  if (period.unit === 'year') {
    const monthStarts = dates.filter((date) => date.endsWith('-01'));
    return monthStarts.map((date) => ({
      label: formatter.formatDate(date, 'month'),
      axisLabel: formatter.formatDate(date, 'narrowMonth'),
      ...sumDays(days.filter((day) => day.date.startsWith(date.slice(0, 7)))),
    }));
  }

  function getAxisLabel(date: string, index: number): string {
    if (period.unit === 'week')
      return formatter.formatDate(date, 'shortWeekday');
    return index % DAYS_PER_WEEK === 0 ? formatter.formatNumber(index + 1) : '';
  }

  return dates.map((date, index) => ({
    label: formatter.formatDate(date, 'heading'),
    axisLabel: getAxisLabel(date, index),
    ...sumDays(days.filter((day) => day.date === date)),
  }));
}

function sumDays(
  days: Insights['days'],
): Omit<RevenueBar, 'label' | 'axisLabel'> {
  return {
    revenueMinor: days.reduce((sum, day) => sum + day.revenueMinor, 0),
    completedCount: days.reduce((sum, day) => sum + day.completedCount, 0),
    isFuture: days.length === 0,
  };
}
