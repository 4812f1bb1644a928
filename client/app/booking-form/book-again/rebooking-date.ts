import { addDays, DAYS_PER_WEEK, getWeek } from '@dayline/core';

/** Returns the first date after both `bookingDate` and `today` that has the weekday of `bookingDate`. */
export function getRebookingDate(bookingDate: string, today: string): string {
  const lastDate = bookingDate > today ? bookingDate : today;
  return addDays(getWeek(lastDate, bookingDate).from, DAYS_PER_WEEK);
}
