import { addDays, type SlotDatesQuery } from '@dayline/core';

const MAX_DAYS_PER_MONTH = 31;

/** Returns the first and last date of the month that includes `date`. */
export function getMonth(date: string): SlotDatesQuery {
  const from = getMonthStart(date);
  const nextMonthStart = getMonthStart(addDays(from, MAX_DAYS_PER_MONTH));
  return { from, to: addDays(nextMonthStart, -1) };
}

function getMonthStart(date: string): string {
  return date.replace(/\d\d$/, '01');
}
