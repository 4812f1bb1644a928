/**
 * The slot rule. `listSlots` offers starts and `assignStaff` accepts one. Both
 * read the same candidates and seat counts, so every listed start can be saved.
 */
import type { StartTime } from '../schemas/shop/service';
import type { Slot, SlotDay } from '../schemas/calendar/slot';
import { listDates, toTimestamp } from '../time/calendar-date';
import {
  isWithinAnyInterval,
  overlapsInterval,
  type Interval,
} from '../time/interval';
import {
  getDayInterval,
  resolveZonedDay,
  resolveZonedDayAt,
  type ZonedDay,
} from '../time/timezone';
import { isOutsideWindow, type BookingWindow } from './booking-window';
import { listCandidates, type Candidate } from './candidates';
import {
  chooseFreeStaff,
  countFreeSeats,
  getOccupiedInterval,
  holdsServiceAt,
  listOccupancies,
  type Occupancy,
  type ScheduledBooking,
  type StaffOccupancies,
} from './capacity';
import {
  getWorkingIntervals,
  getWorkingRanges,
  hasDayOff,
  narrowSchedule,
  type Schedule,
} from './working-hours';

export interface SlotRuleInput {
  schedule: Schedule;
  slotStepMin: number;
  service: {
    id: string;
    durationMin: number;
    bufferMin: number;
    capacity: number;
    startTimes: StartTime[];
  };
  /** The staff members to consider: one, or all who perform the service for Anyone. */
  staffIds: string[];
  partySize: number;
  /** At least every booking of `staffIds` that overlaps the dates in question. */
  bookings: ScheduledBooking[];
}

export interface SlotRange {
  from: string;
  to: string;
  bookingWindow: BookingWindow;
}

export interface StaffDay extends StaffOccupancies {
  workingIntervals: Interval[];
}

export function listSlots(input: SlotRuleInput, range: SlotRange): SlotDay[] {
  const { schedule, staffIds } = input;
  const occupancies = listOccupancies(input.bookings);

  return listDates(range.from, range.to).map((date) => {
    const day = resolveZonedDay(date, schedule.timezone);
    const staffDays = listStaffDays(input, occupancies, day);
    const slots: Slot[] = [];
    for (const candidate of listCandidates(input, day)) {
      const availableSeats = countAvailableSeats(input, staffDays, candidate);
      if (availableSeats < input.partySize) continue;
      slots.push({
        startAt: toTimestamp(candidate.startMs),
        availableSeats,
        outsideWindow: isOutsideWindow(candidate.startMs, range.bookingWindow),
      });
    }
    // Time blocks do not count, since customers must not be able to tell them from bookings.
    const closed = staffIds.every(
      (staffId) => getWorkingRanges(schedule, staffId, date).length === 0,
    );
    return { date, closed, slots };
  });
}

/** Returns who takes a new booking at `startMs`, or null when that start is not offered. */
export function assignStaff(
  input: SlotRuleInput,
  startMs: number,
): string | null {
  const day = resolveZonedDayAt(startMs, input.schedule.timezone);
  const candidate = listCandidates(input, day).find(
    (interval) => interval.startMs === startMs,
  );
  if (!candidate) return null;

  const offeredStaff = listStaffDays(
    input,
    listOccupancies(input.bookings),
    day,
  ).filter((staffDay) => isOffered(input, staffDay, candidate));
  return chooseFreeStaff(input, offeredStaff, candidate);
}

/**
 * Does `assignStaff` for `overrideHours`: only other bookings can refuse the start.
 * The order is: whom `assignStaff` chooses, whoever holds the class, those who
 * work at that time, those with no day off, and then anyone.
 */
export function assignStaffAtAnyTime(
  input: SlotRuleInput,
  startMs: number,
): string | null {
  const { schedule, service } = input;
  const day = resolveZonedDayAt(startMs, schedule.timezone);
  const interval = getOccupiedInterval(startMs, service);
  const staffDays = listStaffDays(
    input,
    listOccupancies(input.bookings),
    day,
    interval.endMs,
  );
  const workingStaff = staffDays.filter(({ workingIntervals }) =>
    isWithinAnyInterval(interval, workingIntervals),
  );
  const presentStaff = staffDays.filter(
    ({ staffId }) => !hasDayOff(schedule, staffId, day.date),
  );
  const classHolders = presentStaff.filter(({ occupancies }) =>
    holdsServiceAt(occupancies, service.id, startMs),
  );
  return (
    assignStaff(input, startMs) ??
    chooseFreeStaff(input, classHolders, interval) ??
    chooseFreeStaff(input, workingStaff, interval) ??
    chooseFreeStaff(input, presentStaff, interval) ??
    chooseFreeStaff(input, staffDays, interval)
  );
}

/** Gives each staff member their occupancies of `day`, and those until `untilMs` if that is later. */
function listStaffDays(
  { schedule, staffIds }: SlotRuleInput,
  occupancies: Occupancy[],
  day: ZonedDay,
  untilMs = -Infinity,
): StaffDay[] {
  const { startMs, endMs } = getDayInterval(day);
  const period = { startMs, endMs: Math.max(endMs, untilMs) };
  const dayOccupancies = occupancies.filter((occupancy) =>
    overlapsInterval(occupancy, period),
  );
  const daySchedule = narrowSchedule(schedule, day);
  return staffIds.map((staffId) => ({
    staffId,
    workingIntervals: getWorkingIntervals(daySchedule, staffId, day),
    occupancies: dayOccupancies.filter(
      ({ booking }) => booking.staffId === staffId,
    ),
  }));
}

/** A colleague who already holds a class, as after cover for an absence, counts as its teacher. */
function isOffered(
  { service }: SlotRuleInput,
  { staffId, workingIntervals, occupancies }: StaffDay,
  candidate: Candidate,
): boolean {
  const { teacherIds, startMs } = candidate;
  if (!isWithinAnyInterval(candidate, workingIntervals)) return false;
  return (
    !teacherIds ||
    teacherIds.includes(staffId) ||
    holdsServiceAt(occupancies, service.id, startMs)
  );
}

/** Returns the most seats that one of `staffDays` has free for `candidate`. */
function countAvailableSeats(
  input: SlotRuleInput,
  staffDays: StaffDay[],
  candidate: Candidate,
): number {
  const { service } = input;
  let availableSeats = 0;
  for (const staffDay of staffDays) {
    if (!isOffered(input, staffDay, candidate)) continue;
    const freeSeats = countFreeSeats(service, staffDay.occupancies, candidate);
    if (freeSeats === service.capacity) return freeSeats;
    availableSeats = Math.max(availableSeats, freeSeats);
  }
  return availableSeats;
}
