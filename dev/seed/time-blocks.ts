import {
  addDays,
  getShopRanges,
  listDates,
  resolveZonedDay,
  toInterval,
  toTimestamp,
  type HoursSchedule,
  type Schedule,
} from '@dayline/core';
import type { Database } from '@dayline/server/models/database/index';
import { timeBlocks } from '@dayline/server/models/tables/schedules';
import { getByName } from './get-by-name';
import { insertRows } from './insert-rows';
import type { Salon } from './salon';
import { BOOKING_SETTINGS, type StaffName } from './salon-data';
import { parseTime } from './schedule';

type BlockRow = [
  startTime: string,
  endTime: string,
  staffName: StaffName,
  label: string,
];

/** These and `MEETING` lie between the scripted bookings. */
const LUNCHES: BlockRow[] = [
  ['13:15', '13:45', 'Maya', 'Lunch'],
  ['14:00', '14:30', 'Theo', 'Lunch'],
  ['13:00', '13:45', 'Priya', 'Lunch'],
];

const MEETING: BlockRow = ['14:15', '15:00', 'Imani', 'Supplier meeting'];

/** Inserts the lunches of every open day until the end of the booking window, and a meeting today. */
export async function insertTimeBlocks(
  database: Database,
  {
    shop,
    team,
    today,
    firstDate,
  }: Pick<Salon, 'shop' | 'team' | 'today' | 'firstDate'>,
  hours: HoursSchedule,
): Promise<Schedule['timeBlocks']> {
  const lastDate = addDays(today, BOOKING_SETTINGS.advanceDays);
  const blocks = listDates(firstDate, lastDate)
    .filter((date) => getShopRanges(hours, date).length > 0)
    .flatMap((date) => {
      const day = resolveZonedDay(date, shop.timezone);
      const rows = date === today ? [...LUNCHES, MEETING] : LUNCHES;
      return rows.map(([startTime, endTime, staffName, label]) => ({
        ...toInterval(day, {
          openMin: parseTime(startTime),
          closeMin: parseTime(endTime),
        }),
        staffId: getByName(team, staffName).staffId,
        label,
      }));
    });
  await insertRows(
    database,
    timeBlocks,
    blocks.map(({ startMs, endMs, ...fields }) => ({
      ...fields,
      shopId: shop.id,
      startAt: toTimestamp(startMs),
      endAt: toTimestamp(endMs),
    })),
  );
  return blocks;
}
