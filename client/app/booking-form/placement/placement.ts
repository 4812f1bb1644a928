/** Asks the slot rule about one start that the user chose freely, as by a drag or for a walk-in. */
import {
  assignStaff,
  assignStaffAtAnyTime,
  getOccupiedInterval,
  getShopRanges,
  listOccupancies,
  resolveZonedDay,
  toInterval,
  toWallClock,
  type Booking,
  type BookingSettings,
  type BookingTerms,
  type Interval,
  type Occupancy,
  type ScheduledBooking,
  type Service,
  type SlotRuleInput,
  type StaffMember,
} from '@dayline/core';
import type { ShopSchedule } from '@/hooks/data/schedule/schedule';

export interface PartyTerms extends BookingTerms {
  partySize: number;
}

/** What a booking would be, and when. */
export interface TimedTerms {
  service: Service;
  terms: PartyTerms;
  startAt: string;
}

export interface Placement extends TimedTerms {
  staffMember: StaffMember;
}

export interface PlacementRules {
  schedule: ShopSchedule;
  settings: BookingSettings;
  /** Those that can overlap the placement and the rest of its date, earliest first, without the booking that is being moved. */
  bookings: Booking[];
}

export function getPlacedInterval({ startAt, terms }: TimedTerms): Interval {
  return getOccupiedInterval(Date.parse(startAt), terms);
}

/** Returns the intervals in which the shop is open on the date of `startAt`. */
export function getOpenIntervals(
  schedule: ShopSchedule,
  startAt: string,
): Interval[] {
  const { date } = toWallClock(Date.parse(startAt), schedule.timezone);
  const day = resolveZonedDay(date, schedule.timezone);
  return getShopRanges(schedule, date).map((range) => toInterval(day, range));
}

export function toOccupancies(bookings: Booking[]): Occupancy[] {
  return listOccupancies(bookings.map(toScheduledBooking));
}

function toScheduledBooking(booking: Booking): ScheduledBooking {
  return { ...booking, startMs: Date.parse(booking.startAt) };
}

/** Tells whether the slot rule offers `placement`, which then needs no `overrideHours`. */
export function isOffered(
  placement: Placement,
  rules: PlacementRules,
): boolean {
  const input = toRuleInput(placement, [placement.staffMember], rules);
  return assignStaff(input, Date.parse(placement.startAt)) !== null;
}

/** Finds the member of `staff` whom the server would assign with `overrideHours`. */
export function findAssignee(
  timedTerms: TimedTerms,
  staff: StaffMember[],
  rules: PlacementRules,
): StaffMember | undefined {
  const input = toRuleInput(timedTerms, staff, rules);
  const staffId = assignStaffAtAnyTime(input, Date.parse(timedTerms.startAt));
  return staff.find(({ id }) => id === staffId);
}

function toRuleInput(
  { service, terms }: TimedTerms,
  staff: StaffMember[],
  { schedule, settings, bookings }: PlacementRules,
): SlotRuleInput {
  const { durationMin, bufferMin, partySize } = terms;
  return {
    schedule,
    slotStepMin: settings.slotStepMin,
    service: { ...service, durationMin, bufferMin },
    staffIds: staff.map(({ id }) => id),
    partySize,
    bookings: bookings.map(toScheduledBooking),
  };
}
