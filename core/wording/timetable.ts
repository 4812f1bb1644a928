import type { Formatter } from '../formats/formatter';
import type { StartTime } from '../schemas/shop/service';
import { listWeekdays } from '../time/calendar-date';
import { describeWeekdays } from './hours-summary';

interface TimetableClass {
  time: string;
  teacherName: string;
}

export interface TimetableDay {
  weekdayName: string;
  /** Earliest first. */
  classes: TimetableClass[];
}

/** Returns whom a customer can ask for: the teachers of a timetable, or else all who perform `service`. */
export function listOfferedStaffIds(service: {
  staffIds: string[];
  startTimes: StartTime[];
}): string[] {
  const { staffIds, startTimes } = service;
  if (startTimes.length === 0) return staffIds;
  return staffIds.filter((id) =>
    startTimes.some(({ staffId }) => staffId === id),
  );
}

/** Lists the weekdays that have a class. */
export function listTimetableDays(
  startTimes: StartTime[],
  staff: { id: string; displayName: string }[],
  firstWeekday: number,
  formatter: Formatter,
): TimetableDay[] {
  return listWeekdays(firstWeekday)
    .map((weekday) => ({
      weekdayName: formatter.formatWeekday(weekday, 'weekday'),
      classes: startTimes
        .filter((startTime) => startTime.weekday === weekday)
        .sort((first, second) => first.startMin - second.startMin)
        .map(({ startMin, staffId }) => ({
          time: formatter.formatMinuteOfDay(startMin),
          teacherName:
            staff.find(({ id }) => id === staffId)?.displayName ?? '',
        })),
    }))
    .filter(({ classes }) => classes.length > 0);
}

/** "Tue, Thu at 6 PM", or only the weekdays when the times differ. */
export function describeTimetable(
  startTimes: StartTime[],
  firstWeekday: number,
  formatter: Formatter,
): string {
  const weekdays = describeWeekdays(
    startTimes.map(({ weekday }) => weekday),
    firstWeekday,
    formatter,
  );
  const [startMin, ...otherStarts] = new Set(
    startTimes.map((startTime) => startTime.startMin),
  );
  return startMin === undefined || otherStarts.length > 0
    ? weekdays
    : `${weekdays} at ${formatter.formatShortTime(startMin)}`;
}
