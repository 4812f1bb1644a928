import {
  assignStaff,
  DEFAULT_BOOKING_SETTINGS,
  getWeekday,
  isInGap,
  listBookableStaff,
  MS_PER_MINUTE,
  resolveZonedDay,
  toInstantMs,
  toTimestamp,
  type Interval,
  type Service,
} from '@dayline/core';
import { listAttendees } from '../entries';
import type { DaySchedule } from '../use-day-schedules';

/** A class of the timetable that nobody has booked. */
export interface EmptyClass extends Interval {
  service: Service;
  staffId: string;
  startAt: string;
}

/** Lists the classes of `staffId` that the slot rule offers on the day and that have no attendee. */
export function listEmptyClasses(
  day: DaySchedule,
  staffId: string,
): EmptyClass[] {
  return day.services
    .filter((service) =>
      listBookableStaff(service, day.staff).some(({ id }) => id === staffId),
    )
    .flatMap((service) => listTimetabledClasses(day, service, staffId))
    .filter((emptyClass) => isEmptyAndOffered(day, emptyClass));
}

function listTimetabledClasses(
  { date, schedule }: DaySchedule,
  service: Service,
  staffId: string,
): EmptyClass[] {
  const zonedDay = resolveZonedDay(date, schedule.timezone);
  return service.startTimes
    .filter(
      (time) =>
        time.staffId === staffId &&
        time.weekday === getWeekday(date) &&
        !isInGap(zonedDay, time.startMin),
    )
    .map(({ startMin }) => {
      const startMs = toInstantMs(zonedDay, startMin);
      const endMs = startMs + service.durationMin * MS_PER_MINUTE;
      const startAt = toTimestamp(startMs);
      return { service, staffId, startAt, startMs, endMs };
    });
}

function isEmptyAndOffered(
  { schedule, bookings }: DaySchedule,
  { service, staffId, startAt, startMs }: EmptyClass,
): boolean {
  const classKey = { serviceId: service.id, staffId, startAt };
  if (listAttendees(bookings, classKey).length > 0) return false;
  const input = {
    schedule,
    service,
    // A timetable replaces the grid, so the step has no effect.
    slotStepMin: DEFAULT_BOOKING_SETTINGS.slotStepMin,
    staffIds: [staffId],
    partySize: 1,
    bookings: bookings.map((booking) => ({
      ...booking,
      startMs: Date.parse(booking.startAt),
    })),
  };
  return assignStaff(input, startMs) !== null;
}
