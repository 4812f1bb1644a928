/**
 * The salon's hours, day off and late opening. Every open day has the same hours until 18:00,
 * so the scripted bookings fit whichever weekday today is.
 */
import {
  addDays,
  getShopRanges,
  getWeekday,
  listWeekdays,
  MINUTES_PER_HOUR,
  type HoursSchedule,
  type WeeklyRange,
} from '@dayline/core';
import type { Database } from '@dayline/server/models/database/index';
import { upsertDateHours } from '@dayline/server/models/schedule/date-hours';
import { insertDayOff } from '@dayline/server/models/schedule/days-off';
import {
  replaceHoursRanges,
  selectHoursRanges,
} from '@dayline/server/models/schedule/hours';
import { getByName } from './get-by-name';
import type { Salon } from './salon';

const SUNDAY = 0;
const MONDAY = 1;
const TUESDAY = 2;
const THURSDAY = 4;
const FRIDAY = 5;

export async function insertHours(
  database: Database,
  { shop, team, today }: Pick<Salon, 'shop' | 'team' | 'today'>,
): Promise<HoursSchedule> {
  const closedWeekday = getWeekday(today) === SUNDAY ? MONDAY : SUNDAY;
  const openWeekdays = listWeekdays(SUNDAY).filter(
    (weekday) => weekday !== closedWeekday,
  );
  await replaceHoursRanges(database, shop.id, {
    staffId: null,
    ranges: [
      ...createRanges(openWeekdays, '09:00', '18:00'),
      ...createRanges([THURSDAY], '18:30', '20:30'),
    ],
  });
  await replaceHoursRanges(database, shop.id, {
    staffId: getByName(team, 'Maya').staffId,
    ranges: createRanges(openWeekdays, '09:00', '18:00'),
  });
  await replaceHoursRanges(database, shop.id, {
    staffId: getByName(team, 'Imani').staffId,
    ranges: createRanges(openWeekdays, '10:00', '18:00'),
  });

  const trainingDate = findWeekdayFrom(addDays(today, 3), TUESDAY);
  const dayOff = await insertDayOff(database, shop.id, {
    startDate: trainingDate,
    endDate: trainingDate,
    label: 'Team training',
  });
  const lateOpening = {
    staffId: null,
    date: findWeekdayFrom(addDays(today, 3), FRIDAY),
    ranges: [{ openMin: parseTime('09:00'), closeMin: parseTime('21:00') }],
    workingStaffIds: ['Theo', 'Priya'].map(
      (name) => getByName(team, name).staffId,
    ),
  };
  await upsertDateHours(database, shop.id, lateOpening);
  return {
    timezone: shop.timezone,
    hours: await selectHoursRanges(database, shop.id),
    daysOff: [dayOff],
    dateHours: [lateOpening],
  };
}

/** Like `addDays`, but counts only the days on which the shop is open. */
export function addOpenDays(
  schedule: HoursSchedule,
  date: string,
  dayCount: number,
): string {
  let result = date;
  let remainingCount = Math.abs(dayCount);
  while (remainingCount > 0) {
    result = addDays(result, Math.sign(dayCount));
    if (getShopRanges(schedule, result).length > 0) remainingCount--;
  }
  return result;
}

/** Converts `HH:mm` to minutes since midnight. */
export function parseTime(time: string): number {
  return Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3));
}

export function createRanges(
  weekdays: number[],
  openTime: string,
  closeTime: string,
): WeeklyRange[] {
  return weekdays.map((weekday) => ({
    weekday,
    openMin: parseTime(openTime),
    closeMin: parseTime(closeTime),
  }));
}

/** Returns the first date on or after `date` that falls on `weekday`. */
function findWeekdayFrom(date: string, weekday: number): string {
  return addDays(date, listWeekdays(getWeekday(date)).indexOf(weekday));
}
