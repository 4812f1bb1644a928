import { describe, expect, it } from 'vitest';
import {
  BOOKING_WINDOW,
  createBooking,
  createDayOff,
  createSchedule,
  createSlotInput,
  getMondayMs,
  MONDAY,
} from '../test/slot-fixtures';
import { listSlotDays } from './class-days';

const RANGE = { from: MONDAY, to: MONDAY, bookingWindow: BOOKING_WINDOW };
const FULL_CLASS = { partySize: 3 };

/** Ana teaches at 10:00 on `weekday`. */
function getMonday({ weekday = 1, ...overrides } = {}) {
  const input = createSlotInput(overrides);
  input.service.startTimes = [{ staffId: 'ana', weekday, startMin: 600 }];
  return listSlotDays(input, RANGE)[0];
}

describe('hasClass', () => {
  const absence = createSchedule({ daysOff: [createDayOff('ana')] });

  it('is absent for a service on the grid', () => {
    const [day] = listSlotDays(createSlotInput(), RANGE);

    expect(day).not.toHaveProperty('hasClass');
  });

  it('is false on a weekday with no start time', () => {
    expect(getMonday({ weekday: 2 }).hasClass).toBe(false);
  });

  it('is true for a full class', () => {
    const bookings = [createBooking('ana', '10:00', FULL_CLASS)];

    expect(getMonday({ bookings })).toMatchObject({
      hasClass: true,
      slots: [],
    });
  });

  it("is false on the teacher's day off, while a colleague works", () => {
    expect(getMonday({ schedule: absence })).toMatchObject({
      hasClass: false,
      closed: false,
    });
  });

  it('is true for a full class that a colleague covers', () => {
    const bookings = [createBooking('ben', '10:00', FULL_CLASS)];

    expect(getMonday({ schedule: absence, bookings }).hasClass).toBe(true);
  });

  it('gives a blocked class the same day as a full one', () => {
    const block = {
      staffId: 'ana',
      startMs: getMondayMs('10:00'),
      endMs: getMondayMs('11:00'),
    };

    expect(
      getMonday({ schedule: createSchedule({ timeBlocks: [block] }) }),
    ).toEqual(
      getMonday({ bookings: [createBooking('ana', '10:00', FULL_CLASS)] }),
    );
  });
});
