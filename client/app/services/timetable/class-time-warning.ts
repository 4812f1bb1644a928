import {
  addDays,
  DAYS_PER_WEEK,
  describeWeekdays,
  getShopRanges,
  getWeekday,
  getWorkingRanges,
  intersectRanges,
  MIN_DATE,
  type Formatter,
  type HoursSchedule,
  type MinuteRange,
  type Service,
  type StaffMember,
} from '@dayline/core';
import { removeClassTime, type ClassTime } from './class-times';

type TimetabledService = Pick<
  Service,
  'durationMin' | 'bufferMin' | 'staffIds' | 'startTimes'
>;

export interface TimetableRules {
  /** As the form has it. */
  service: TimetabledService;
  otherServices: Service[];
  staff: StaffMember[];
  /** The weekly hours alone; undefined until they have loaded. */
  schedule: HoursSchedule | undefined;
  firstWeekday: number;
  formatter: Formatter;
}

/** Words the first reason why `classTime` cannot be booked every week, or returns null. */
export function describeWarning(
  classTime: ClassTime,
  rules: TimetableRules,
): string | null {
  const teacher = rules.staff.find(({ id }) => id === classTime.staffId);
  if (!teacher) return 'The teacher has left. Choose another';
  if (!rules.service.staffIds.includes(teacher.id)) {
    return 'The teacher no longer performs this service';
  }
  if (!teacher.active) return 'The teacher is inactive';
  return (
    describeHoursWarning(classTime, rules) ?? describeOverlap(classTime, rules)
  );
}

function describeHoursWarning(
  classTime: ClassTime,
  rules: TimetableRules,
): string | null {
  const { schedule, service } = rules;
  if (!schedule) return null;
  const { openMin, closeMin } = getOccupiedRange(classTime.startMin, service);

  function listWeekdaysOutside(
    getRanges: (date: string) => MinuteRange[],
  ): number[] {
    return classTime.weekdays.filter(
      (weekday) =>
        !getRanges(getSampleDate(weekday)).some(
          (range) => range.openMin <= openMin && closeMin <= range.closeMin,
        ),
    );
  }

  const closedDays = listWeekdaysOutside((date) =>
    getShopRanges(schedule, date),
  );
  if (closedDays.length > 0) {
    return `Outside opening hours${describeDays(closedDays, classTime, rules)}`;
  }
  const absentDays = listWeekdaysOutside((date) =>
    getWorkingRanges(schedule, classTime.staffId, date),
  );
  return absentDays.length > 0
    ? `Outside the teacher's hours${describeDays(absentDays, classTime, rules)}`
    : null;
}

function describeOverlap(
  classTime: ClassTime,
  rules: TimetableRules,
): string | null {
  const { service, otherServices, formatter } = rules;
  const range = getOccupiedRange(classTime.startMin, service);
  const timetables = [
    {
      ...service,
      name: 'class',
      startTimes: removeClassTime(service.startTimes, classTime),
    },
    ...otherServices.filter(
      ({ active, staffIds }) => active && staffIds.includes(classTime.staffId),
    ),
  ];
  for (const timetable of timetables) {
    const overlap = timetable.startTimes.find(
      ({ staffId, weekday, startMin }) => {
        const otherRange = getOccupiedRange(startMin, timetable);
        return (
          staffId === classTime.staffId &&
          classTime.weekdays.includes(weekday) &&
          intersectRanges([range], [otherRange]).length > 0
        );
      },
    );
    if (!overlap) continue;
    const time = formatter.formatMinuteOfDay(overlap.startMin);
    return `Overlaps the teacher's ${time} ${timetable.name}${describeDays([overlap.weekday], classTime, rules)}`;
  }
  return null;
}

/** " on Sat, Sun", or nothing when `weekdays` are all those of `classTime`. */
function describeDays(
  weekdays: number[],
  classTime: ClassTime,
  { firstWeekday, formatter }: TimetableRules,
): string {
  if (weekdays.length === classTime.weekdays.length) return '';
  return ` on ${describeWeekdays(weekdays, firstWeekday, formatter)}`;
}

function getOccupiedRange(
  startMin: number,
  { durationMin, bufferMin }: TimetabledService,
): MinuteRange {
  return { openMin: startMin, closeMin: startMin + durationMin + bufferMin };
}

/** Core reads hours by date, and weekly hours are the same on every date of a weekday. */
function getSampleDate(weekday: number): string {
  return addDays(MIN_DATE, DAYS_PER_WEEK + weekday - getWeekday(MIN_DATE));
}
