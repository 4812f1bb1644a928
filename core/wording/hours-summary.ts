import type { Formatter } from '../formats/formatter';
import {
  findDayOff,
  getShopRanges,
  type HoursSchedule,
} from '../scheduling/working-hours';
import type { MinuteRange } from '../schemas/calendar/hours';
import type { PublicPage } from '../schemas/shop/public-page';
import {
  getWeekday,
  listWeekdays,
  MINUTES_PER_DAY,
} from '../time/calendar-date';
import type { WallClock } from '../time/wall-clock';

/** Two consecutive days read better as a list: "Sat, Sun". */
const MIN_DAY_COUNT_FOR_RANGE = 3;

/** "Open until 6 PM", "Opens at 9:30 AM", "Closed now" or "Closed today" */
export function describeOpenStatus(
  schedule: HoursSchedule,
  now: WallClock,
  formatter: Formatter,
): string {
  if (!schedule.hours.some(({ staffId }) => staffId === null)) return 'Not set';
  const ranges = getShopRanges(schedule, now.date);
  if (ranges.length === 0) return 'Closed today';
  const range = ranges.find(({ closeMin }) => now.minuteOfDay < closeMin);
  if (!range) return 'Closed now';
  if (now.minuteOfDay < range.openMin)
    return `Opens at ${formatter.formatShortTime(range.openMin)}`;
  const adjacentRange = ranges.find(
    ({ openMin }) => openMin === range.closeMin,
  );
  const { closeMin } = adjacentRange ?? range;
  return `Open until ${formatter.formatShortTime(closeMin)}`;
}

/** The open status in two parts, since a page colours the first word. */
interface PageOpenStatus {
  isOpen: boolean;
  firstWord: string;
  remainder: string;
}

function getPageSchedule(page: PublicPage): HoursSchedule {
  return {
    timezone: page.shop.timezone,
    hours: page.hours.map((range) => ({ ...range, staffId: null })),
    daysOff: page.daysOff.map((dayOff) => ({ ...dayOff, staffId: null })),
    dateHours: page.dateHours.map((hours) => ({
      ...hours,
      staffId: null,
      workingStaffIds: null,
    })),
  };
}

export function describePageOpenStatus(
  page: PublicPage,
  now: WallClock,
  formatter: Formatter,
): PageOpenStatus {
  const status = describeOpenStatus(getPageSchedule(page), now, formatter);
  const [firstWord = '', ...otherWords] = status.split(' ');
  return {
    isOpen: firstWord === 'Open',
    firstWord,
    remainder: otherWords.join(' '),
  };
}

/** Names the end of the day, which a clock shows the same as its start. */
export function formatRangeTime(
  formatter: Formatter,
  minuteOfDay: number,
): string {
  return minuteOfDay === MINUTES_PER_DAY
    ? 'Midnight'
    : formatter.formatMinuteOfDay(minuteOfDay);
}

/** "9:00 AM – 6:00 PM" */
export function formatRange(formatter: Formatter, range: MinuteRange): string {
  return `${formatRangeTime(formatter, range.openMin)} – ${formatRangeTime(formatter, range.closeMin)}`;
}

/** One line for each range of `weekday`, or "Closed". Today's weekday gets the hours of today's date. */
export function describeDayHours(
  page: PublicPage,
  weekday: number,
  today: string,
  formatter: Formatter,
): string {
  const ranges =
    weekday === getWeekday(today)
      ? getShopRanges(getPageSchedule(page), today)
      : page.hours.filter((range) => range.weekday === weekday);
  return describeRanges(ranges, formatter);
}

export interface HoursException {
  /** "Fri, Jan 15" or "Jan 18 – Jan 19" */
  dates: string;
  /** One line for each range, or "Closed". */
  hours: string;
}

/** Lists the shop's days off and hours for one date, earliest first. A day off hides the hours of its dates. */
export function listHoursExceptions(
  page: PublicPage,
  today: string,
  formatter: Formatter,
): HoursException[] {
  const { daysOff } = getPageSchedule(page);
  const openDates = page.dateHours
    .filter(({ date }) => !findDayOff(daysOff, null, date))
    .map(({ date, ranges }) => ({ startDate: date, endDate: date, ranges }));
  const closedDates = daysOff.map((dayOff) => ({ ...dayOff, ranges: [] }));
  return [...openDates, ...closedDates]
    .filter(({ endDate }) => endDate >= today)
    .sort((first, second) => first.startDate.localeCompare(second.startDate))
    .map(({ startDate, endDate, ranges }) => ({
      dates:
        startDate === endDate
          ? formatter.formatRelativeDate(startDate, today)
          : formatter.formatDateRange(startDate, endDate, today),
      hours: describeRanges(ranges, formatter),
    }));
}

function describeRanges(ranges: MinuteRange[], formatter: Formatter): string {
  const lines = ranges.map((range) => formatRange(formatter, range));
  return lines.join('\n') || 'Closed';
}

export function describeOpenWeekdays(
  hours: HoursSchedule['hours'],
  firstWeekday: number,
  formatter: Formatter,
): string {
  const openWeekdays = hours
    .filter(({ staffId }) => staffId === null)
    .map(({ weekday }) => weekday);
  return describeWeekdays(openWeekdays, firstWeekday, formatter);
}

/** "Every day", "Mon to Sat" or "Mon to Wed, Fri" */
export function describeWeekdays(
  namedWeekdays: number[],
  firstWeekday: number,
  formatter: Formatter,
): string {
  const isNamed = (weekday: number): boolean => namedWeekdays.includes(weekday);
  const weekdays = listWeekdays(firstWeekday);
  if (weekdays.every(isNamed)) return 'Every day';

  // Each group holds the names of consecutive days.
  const groups: string[][] = [[]];
  for (const weekday of weekdays) {
    if (isNamed(weekday)) {
      groups.at(-1)?.push(formatter.formatWeekday(weekday, 'shortWeekday'));
    } else {
      groups.push([]);
    }
  }
  return groups
    .flatMap((names) =>
      names.length < MIN_DAY_COUNT_FOR_RANGE
        ? names
        : `${names[0]} to ${names.at(-1)}`,
    )
    .join(', ');
}
