import {
  addDays,
  DAYS_PER_WEEK,
  getUtcDate,
  getUtcMidnightMs,
  getWeekday,
  type DateRange,
  type InsightsQuery,
} from '@dayline/core';

const MONTHS_PER_YEAR = 12;

export type PeriodUnit = 'week' | 'month' | 'year';

/** A whole calendar week, month or year. */
export interface Period extends DateRange {
  unit: PeriodUnit;
}

/** Returns the period that includes `date`. */
export function getPeriod(
  unit: PeriodUnit,
  date: string,
  firstWeekday: number,
): Period {
  const dayIndex =
    (getWeekday(date) - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const startByUnit: Record<PeriodUnit, string> = {
    week: addDays(date, -dayIndex),
    month: `${date.slice(0, 7)}-01`,
    year: `${date.slice(0, 4)}-01-01`,
  };
  return createPeriod(unit, startByUnit[unit]);
}

export function shiftPeriod({ unit, from }: Period, offset: number): Period {
  return createPeriod(unit, addUnits(from, unit, offset));
}

export function isInProgress(period: Period, today: string): boolean {
  return today <= period.to;
}

/** Returns the dates of `period` up to `today`. */
export function getElapsedRange(period: Period, today: string): DateRange {
  const to = isInProgress(period, today) ? today : period.to;
  return { from: period.from, to };
}

/** Selects `period` up to now. */
export function getPeriodQuery(period: Period, today: string): InsightsQuery {
  return {
    ...getElapsedRange(period, today),
    untilCurrentTime: isInProgress(period, today),
  };
}

/** Selects the previous period: up to the same day and time, while `period` is in progress. */
export function getComparisonQuery(
  period: Period,
  today: string,
): InsightsQuery {
  const { unit, from, to } = shiftPeriod(period, -1);
  if (!isInProgress(period, today))
    return { from, to, untilCurrentTime: false };
  const matchingDate = addUnits(today, unit, -1);
  // On March 30 it is clamped to February 28, all of which counts.
  const isClamped = addUnits(matchingDate, unit, 1) !== today;
  return { from, to: matchingDate, untilCurrentTime: !isClamped };
}

function createPeriod(unit: PeriodUnit, from: string): Period {
  return { unit, from, to: addDays(addUnits(from, unit, 1), -1) };
}

function addUnits(date: string, unit: PeriodUnit, count: number): string {
  if (unit === 'week') return addDays(date, count * DAYS_PER_WEEK);
  return addMonths(date, unit === 'year' ? count * MONTHS_PER_YEAR : count);
}

/** Clamps to the last day of a shorter month: March 31 minus one month is February 28. */
function addMonths(date: string, monthCount: number): string {
  const midnight = new Date(getUtcMidnightMs(date));
  const year = midnight.getUTCFullYear();
  const monthIndex = midnight.getUTCMonth() + monthCount;
  const sameDayMs = Date.UTC(year, monthIndex, midnight.getUTCDate());
  const lastDayMs = Date.UTC(year, monthIndex + 1, 0);
  return getUtcDate(Math.min(sameDayMs, lastDayMs));
}
