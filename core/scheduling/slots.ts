/**
 * The slot rule. `listSlots` offers starts and `assignStaff` accepts one. Both
 * read the same candidates and seat counts, so every listed start can be saved.
 */
import { isOccupyingStatus, type BookingStatus } from '../booking-status';
import type { Slot, SlotDay } from '../schemas/slot';
import {
  listDates,
  MINUTES_PER_DAY,
  MS_PER_MINUTE,
  toTimestamp,
} from '../time/calendar-date';
import {
  isWithinAnyInterval,
  overlapsInterval,
  type Interval,
} from '../time/interval';
import {
  isInGap,
  resolveZonedDay,
  toInstantMs,
  type ZonedDay,
} from '../time/timezone';
import { toWallClock } from '../time/wall-clock';
import { isOutsideWindow, type BookingWindow } from './booking-window';
import {
  getShopRanges,
  getWorkingIntervals,
  toInterval,
  type Schedule,
} from './working-hours';

export interface ScheduledBooking {
  staffId: string;
  serviceId: string;
  status: BookingStatus;
  startMs: number;
  durationMin: number;
  bufferMin: number;
  partySize: number;
}

export interface SlotRuleInput {
  schedule: Schedule;
  slotStepMin: number;
  service: {
    id: string;
    durationMin: number;
    bufferMin: number;
    capacity: number;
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

/** The time that a booking takes from its staff member, buffer included. */
interface Occupancy extends Interval {
  booking: ScheduledBooking;
}

interface StaffDay {
  staffId: string;
  workingIntervals: Interval[];
  occupancies: Occupancy[];
}

interface BookableDay {
  /** Each start on the grid, as the interval that a new booking would occupy. */
  candidates: Interval[];
  /** Only the staff members who work that day. */
  staffDays: StaffDay[];
}

export function getOccupiedInterval(
  startMs: number,
  { durationMin, bufferMin }: { durationMin: number; bufferMin: number },
): Interval {
  return {
    startMs,
    endMs: startMs + (durationMin + bufferMin) * MS_PER_MINUTE,
  };
}

export function listSlots(input: SlotRuleInput, range: SlotRange): SlotDay[] {
  const occupancies = listOccupancies(input.bookings);

  return listDates(range.from, range.to).map((date) => {
    const { candidates, staffDays } = resolveDay(input, occupancies, date);
    const slots: Slot[] = [];
    for (const candidate of candidates) {
      const availableSeats = Math.max(
        0,
        ...staffDays.map((day) => countFreeSeats(input, day, candidate)),
      );
      if (availableSeats < input.partySize) continue;
      slots.push({
        startAt: toTimestamp(candidate.startMs),
        availableSeats,
        outsideWindow: isOutsideWindow(candidate.startMs, range.bookingWindow),
      });
    }
    return { date, closed: staffDays.length === 0, slots };
  });
}

/**
 * Returns who takes a new booking at `startMs`, or null when that start is not
 * offered. Someone who already holds the service at that start comes first, so
 * that a class stays together; then the person with the fewest booked minutes.
 */
export function assignStaff(
  input: SlotRuleInput,
  startMs: number,
): string | null {
  const { date } = toWallClock(startMs, input.schedule.timezone);
  const occupancies = listOccupancies(input.bookings);
  const { candidates, staffDays } = resolveDay(input, occupancies, date);
  const candidate = candidates.find((interval) => interval.startMs === startMs);
  if (!candidate) return null;

  const freeStaffDays = staffDays
    .filter((day) => countFreeSeats(input, day, candidate) >= input.partySize)
    .sort(
      (first, second) => sumBookedMinutes(first) - sumBookedMinutes(second),
    );
  const staffDayWithSameStart = freeStaffDays.find((day) =>
    day.occupancies.some(
      ({ booking }) =>
        booking.serviceId === input.service.id && booking.startMs === startMs,
    ),
  );
  return (staffDayWithSameStart ?? freeStaffDays[0])?.staffId ?? null;
}

function listOccupancies(bookings: ScheduledBooking[]): Occupancy[] {
  return bookings
    .filter((booking) => isOccupyingStatus(booking.status))
    .map((booking) => {
      const { startMs, endMs } = getOccupiedInterval(booking.startMs, booking);
      return { startMs, endMs, booking };
    });
}

function resolveDay(
  input: SlotRuleInput,
  occupancies: Occupancy[],
  date: string,
): BookableDay {
  const day = resolveZonedDay(date, input.schedule.timezone);
  const wholeDay = toInterval(day, { openMin: 0, closeMin: MINUTES_PER_DAY });
  const dayOccupancies = occupancies.filter((occupancy) =>
    overlapsInterval(occupancy, wholeDay),
  );
  const staffDays = input.staffIds
    .map((staffId) => ({
      staffId,
      workingIntervals: getWorkingIntervals(input.schedule, staffId, day),
      occupancies: dayOccupancies.filter(
        ({ booking }) => booking.staffId === staffId,
      ),
    }))
    .filter((staffDay) => staffDay.workingIntervals.length > 0);
  return { candidates: listCandidates(input, date, day), staffDays };
}

function listCandidates(
  { schedule, service, slotStepMin }: SlotRuleInput,
  date: string,
  day: ZonedDay,
): Interval[] {
  const candidates: Interval[] = [];
  for (const { openMin, closeMin } of getShopRanges(schedule, date)) {
    for (let minute = openMin; minute < closeMin; minute += slotStepMin) {
      if (isInGap(day, minute)) continue;
      candidates.push(getOccupiedInterval(toInstantMs(day, minute), service));
    }
  }
  return candidates;
}

function countFreeSeats(
  { service }: SlotRuleInput,
  staffDay: StaffDay,
  candidate: Interval,
): number {
  if (!isWithinAnyInterval(candidate, staffDay.workingIntervals)) return 0;

  let freeSeats = service.capacity;
  for (const occupancy of staffDay.occupancies) {
    if (!overlapsInterval(occupancy, candidate)) continue;
    if (occupancy.booking.serviceId !== service.id) return 0;
    freeSeats -= occupancy.booking.partySize;
  }
  return freeSeats;
}

/** Attendees who share a start count once, with their longest duration. */
function sumBookedMinutes({ occupancies }: StaffDay): number {
  const durationByStart = new Map<number, number>();
  for (const { startMs, booking } of occupancies) {
    const longestMin = durationByStart.get(startMs) ?? 0;
    durationByStart.set(startMs, Math.max(longestMin, booking.durationMin));
  }
  return [...durationByStart.values()].reduce((sum, next) => sum + next, 0);
}
