import type { ScheduledBooking } from '../scheduling/capacity';
import { listSlots, type SlotRuleInput } from '../scheduling/slots';
import type { Schedule } from '../scheduling/working-hours';

export const MONDAY = '2027-06-07';

export const BOOKING_WINDOW = {
  nowMs: Date.parse('2027-01-08T12:00:00.000Z'),
  leadTimeMin: 60,
  advanceDays: 365,
};

/** Mondays, 09:00 to 12:00. */
export const SHOP_HOURS = {
  staffId: null,
  weekday: 1,
  openMin: 540,
  closeMin: 720,
};

export function createSchedule(overrides: Partial<Schedule> = {}): Schedule {
  return {
    timezone: 'UTC',
    hours: [SHOP_HOURS],
    daysOff: [],
    dateHours: [],
    timeBlocks: [],
    ...overrides,
  };
}

export function createRange(staffId, openMin, closeMin, weekday = 1) {
  return { staffId, weekday, openMin, closeMin };
}

export function createDayOff(staffId: string | null) {
  return { staffId, startDate: MONDAY, endDate: MONDAY };
}

export function createDateHours(
  staffId: string | null,
  openMin: number,
  closeMin: number,
  workingStaffIds: string[] | null = null,
) {
  const ranges = [{ openMin, closeMin }];
  return { staffId, date: MONDAY, ranges, workingStaffIds };
}

export function createTimeBlock(staffId: string, from: string, to: string) {
  return { staffId, startMs: getMondayMs(from), endMs: getMondayMs(to) };
}

export function createClass(startTimes) {
  return { ...createSlotInput().service, startTimes };
}

/** One attendee asks Ana or Ben for a 60-minute class with 3 seats. */
export function createSlotInput(
  overrides: Partial<SlotRuleInput> = {},
): SlotRuleInput {
  return {
    schedule: createSchedule(),
    slotStepMin: 60,
    service: {
      id: 'yoga',
      durationMin: 60,
      bufferMin: 0,
      capacity: 3,
      startTimes: [],
    },
    staffIds: ['ana', 'ben'],
    partySize: 1,
    bookings: [],
    ...overrides,
  };
}

/** Converts `time`, as `HH:mm` in UTC on `MONDAY`, to epoch milliseconds. */
export function getMondayMs(time: string) {
  return Date.parse(`${MONDAY}T${time}:00.000Z`);
}

export function createBooking(
  staffId: string,
  time: string,
  overrides: Partial<ScheduledBooking> = {},
): ScheduledBooking {
  return {
    staffId,
    serviceId: 'yoga',
    status: 'confirmed',
    startMs: getMondayMs(time),
    durationMin: 60,
    bufferMin: 0,
    partySize: 1,
    ...overrides,
  };
}

export function getSlotDay(input: SlotRuleInput, date = MONDAY) {
  const range = { from: date, to: date, bookingWindow: BOOKING_WINDOW };
  return listSlots(input, range)[0];
}

export function listStarts(input: SlotRuleInput, date = MONDAY) {
  return getSlotDay(input, date).slots.map((slot) => slot.startAt);
}
