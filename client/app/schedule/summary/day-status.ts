import {
  addDays,
  describeOpenStatus,
  getShopRanges,
  listDates,
  type Formatter,
  type Schedule,
} from '@dayline/core';
import type { IconName } from '@/components/display/icon';
import type { Now } from '@/hooks/use-now';
import type { DaySchedule } from '../use-day-schedules';

const OPENING_SEARCH_DAYS = 60;

interface DayStatus {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** Describes a today that has no booking in progress or to come. */
export function getDayStatus(
  { schedule, bookings }: DaySchedule,
  { today, minuteOfDay }: Now,
  formatter: Formatter,
): DayStatus {
  if (!schedule.hours.some(({ staffId }) => staffId === null)) {
    return {
      icon: 'clock',
      title: 'No opening hours yet',
      subtitle: 'Set them to take bookings',
    };
  }
  const lastRange = getShopRanges(schedule, today).at(-1);
  if (!lastRange || minuteOfDay >= lastRange.closeMin) {
    return {
      icon: 'moon',
      title: lastRange ? 'Done for today' : 'Closed today',
      subtitle: describeNextOpening(schedule, today, formatter),
    };
  }
  const wallClock = { date: today, minuteOfDay };
  const subtitle = describeOpenStatus(schedule, wallClock, formatter);
  return bookings.length > 0
    ? { icon: 'coffee', title: 'No more bookings', subtitle }
    : { icon: 'sun', title: 'Your day is free', subtitle };
}

function describeNextOpening(
  schedule: Schedule,
  today: string,
  formatter: Formatter,
): string {
  const tomorrow = addDays(today, 1);
  for (const date of listDates(tomorrow, addDays(today, OPENING_SEARCH_DAYS))) {
    const [firstRange] = getShopRanges(schedule, date);
    if (!firstRange) continue;
    const dateText =
      date === tomorrow ? 'tomorrow' : formatter.formatDate(date, 'medium');
    return `Opens ${dateText} at ${formatter.formatShortTime(firstRange.openMin)}`;
  }
  return `Closed for the next ${OPENING_SEARCH_DAYS} days`;
}
