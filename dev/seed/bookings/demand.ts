import { getUtcMidnightMs, getWeekday, MS_PER_DAY } from '@dayline/core';
import { faker } from '@faker-js/faker/locale/base';

/** From Sunday. */
const MEAN_COUNT_BY_WEEKDAY = [2, 1.8, 2.1, 2.4, 2.8, 3.1, 3];
/** From January. */
const FACTOR_BY_MONTH = [
  0.9, 0.85, 0.95, 1, 1.1, 1.15, 1, 0.9, 1, 1, 1.05, 1.2,
];
const YEARLY_GROWTH_FACTOR = 1.12;
const DAILY_VARIATION = { min: -0.8, max: 0.8 };
const MS_PER_YEAR = 365 * MS_PER_DAY;

/** Returns a staff member's number of appointments on `date`. It follows the weekday, the season and the salon's growth. */
export function pickAppointmentCount(date: string, today: string): number {
  const dateMs = getUtcMidnightMs(date);
  const yearsFromToday = (dateMs - getUtcMidnightMs(today)) / MS_PER_YEAR;
  const meanCount =
    (MEAN_COUNT_BY_WEEKDAY[getWeekday(date)] ?? 0) *
    (FACTOR_BY_MONTH[new Date(dateMs).getUTCMonth()] ?? 1) *
    YEARLY_GROWTH_FACTOR ** yearsFromToday;
  return Math.round(meanCount + faker.number.float(DAILY_VARIATION));
}
