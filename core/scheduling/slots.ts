/**
 * The slot rule. `listSlots` offers starts and `assignStaff` accepts one. Both
 * read the same candidates and seat counts, so every listed start can be saved.
 */
import type { Slot, SlotDay } from '../schemas/slot';
import { listDates, MINUTES_PER_DAY, toTimestamp } from '../time/calendar-date';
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
  chooseFreeStaff,
  countFreeSeats,
  getOccupiedInterval,
  listOccupancies,
  type Occupancy,
  type ScheduledBooking,
  type StaffOccupancies,
} from './capacity';
import {
  getShopRanges,
  getWorkingIntervals,
  toInterval,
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

interface BookableDay {
  /** Each start on the grid, as the interval that a new booking would occupy. */
  candidates: Interval[];
  /** Only the staff members who work that day. */
  staffDays: StaffDay[];
}

export function listSlots(input: SlotRuleInput, range: SlotRange): SlotDay[] {
  const occupancies = listOccupancies(input.bookings);

  return listDates(range.from, range.to).map((date) => {
    const { candidates, staffDays } = resolveDay(input, occupancies, date);
    const slots: Slot[] = [];
    for (const candidate of candidates) {
      const availableSeats = Math.max(
        0,
        ...staffDays.map((day) => countOfferedSeats(input, day, candidate)),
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

/** Returns who takes a new booking at `startMs`, or null when that start is not offered. */
export function assignStaff(
  input: SlotRuleInput,
  startMs: number,
): string | null {
  const { date } = toWallClock(startMs, input.schedule.timezone);
  const occupancies = listOccupancies(input.bookings);
  const { candidates, staffDays } = resolveDay(input, occupancies, date);
  const candidate = candidates.find((interval) => interval.startMs === startMs);
  if (!candidate) return null;

  const workingStaff = staffDays.filter(({ workingIntervals }) =>
    isWithinAnyInterval(candidate, workingIntervals),
  );
  return chooseFreeStaff(input, workingStaff, candidate);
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

function countOfferedSeats(
  { service }: SlotRuleInput,
  { workingIntervals, occupancies }: StaffDay,
  candidate: Interval,
): number {
  return isWithinAnyInterval(candidate, workingIntervals)
    ? countFreeSeats(service, occupancies, candidate)
    : 0;
}
