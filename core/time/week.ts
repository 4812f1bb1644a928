import type { SlotDatesQuery } from '../schemas/calendar/slot';
import { addDays, countDates } from './calendar-date';

export const DAYS_PER_WEEK = 7;

/** Returns the seven dates that include `date`. Weeks start on today's weekday, so the first has no past date. */
export function getWeek(date: string, today: string): SlotDatesQuery {
  const dayOffset = countDates(today, date) - 1;
  const weekOffset = Math.floor(dayOffset / DAYS_PER_WEEK);
  const from = addDays(today, weekOffset * DAYS_PER_WEEK);
  return { from, to: addDays(from, DAYS_PER_WEEK - 1) };
}
