import type { Formatter } from '../formatter';
import { getShopRanges, type Schedule } from '../scheduling/working-hours';
import { listWeekdays } from '../time/calendar-date';
import type { WallClock } from '../time/timezone';

/** Two consecutive days read better as a list: "Sat, Sun". */
const MIN_DAY_COUNT_FOR_RANGE = 3;

/** "Open until 6 PM", "Opens at 9:30 AM", "Closed now" or "Closed today" */
export function describeOpenStatus(
  schedule: Schedule,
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

/** "Every day", "Mon to Sat" or "Mon to Wed, Fri" */
export function describeOpenWeekdays(
  hours: Schedule['hours'],
  firstWeekday: number,
  formatter: Formatter,
): string {
  const isOpenOn = (weekday: number): boolean =>
    hours.some((range) => range.staffId === null && range.weekday === weekday);
  const weekdays = listWeekdays(firstWeekday);
  if (weekdays.every(isOpenOn)) return 'Every day';

  // Each group holds the names of consecutive open days.
  const groups: string[][] = [[]];
  for (const weekday of weekdays) {
    if (isOpenOn(weekday)) {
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
