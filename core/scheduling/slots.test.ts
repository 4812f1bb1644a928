import { describe, expect, it } from 'vitest';
import {
  BOOKING_WINDOW,
  createBooking,
  createDayOff,
  createSchedule,
  createSlotInput,
  getMondayMs,
  getSlotDay,
  MONDAY,
  SHOP_HOURS,
} from '../test/slot-fixtures';
import { assignStaff, listSlots } from './slots';

function listSeatCounts(input) {
  return getSlotDay(input).slots.map((slot) => slot.availableSeats);
}

describe('listSlots', () => {
  it('returns one entry per date, both ends included', () => {
    const days = listSlots(createSlotInput(), {
      from: '2027-06-06',
      to: '2027-06-08',
      bookingWindow: BOOKING_WINDOW,
    });

    expect(days.map(({ date, slots }) => [date, slots.length])).toEqual([
      ['2027-06-06', 0],
      ['2027-06-07', 3],
      ['2027-06-08', 0],
    ]);
  });

  it('marks starts outside the booking window and still lists them', () => {
    const [day] = listSlots(createSlotInput(), {
      from: MONDAY,
      to: MONDAY,
      bookingWindow: { ...BOOKING_WINDOW, nowMs: getMondayMs('09:30') },
    });

    expect(day.slots).toMatchObject([
      { startAt: '2027-06-07T09:00:00.000Z', outsideWindow: true },
      { startAt: '2027-06-07T10:00:00.000Z', outsideWindow: true },
      { startAt: '2027-06-07T11:00:00.000Z', outsideWindow: false },
    ]);
  });
});

describe('closed', () => {
  const eveningHours = { ...SHOP_HOURS, openMin: 720, closeMin: 1200 };

  it.each([
    [
      'the shop has no hours that weekday',
      { hours: [{ ...SHOP_HOURS, weekday: 2 }] },
    ],
    ['the shop has a day off', { daysOff: [createDayOff(null)] }],
    ['the requested person has a day off', { daysOff: [createDayOff('ana')] }],
    [
      'the requested person works only after closing time',
      { hours: [SHOP_HOURS, { ...eveningHours, staffId: 'ana' }] },
    ],
  ])('is true when %s', (_name, overrides) => {
    const schedule = createSchedule(overrides);

    const day = getSlotDay(createSlotInput({ schedule, staffIds: ['ana'] }));

    expect(day).toEqual({ date: MONDAY, closed: true, slots: [] });
  });

  it('is true when nobody performs the service', () => {
    expect(getSlotDay(createSlotInput({ staffIds: [] })).closed).toBe(true);
  });

  it('is false for Anyone while one person works', () => {
    const schedule = createSchedule({ daysOff: [createDayOff('ana')] });

    expect(getSlotDay(createSlotInput({ schedule })).closed).toBe(false);
  });

  it('is false when the day is fully booked', () => {
    const input = createSlotInput({
      staffIds: ['ana'],
      bookings: [
        createBooking('ana', '09:00', { durationMin: 180, partySize: 3 }),
      ],
    });

    expect(getSlotDay(input)).toMatchObject({ closed: false, slots: [] });
  });
});

describe('availableSeats', () => {
  const bookings = [
    createBooking('ana', '10:00', { partySize: 2 }),
    createBooking('ben', '10:00', { partySize: 1 }),
  ];

  it('counts only the bookings of the requested person', () => {
    const input = createSlotInput({ staffIds: ['ana'], bookings });

    expect(listSeatCounts(input)).toEqual([3, 1, 3]);
  });

  it.each([[['ana', 'ben']], [['ben', 'ana']]])(
    'is the most that one of %j has for Anyone',
    (staffIds) => {
      const input = createSlotInput({ staffIds, bookings });

      expect(listSeatCounts(input)).toEqual([3, 2, 3]);
    },
  );
});

describe('assignStaff for Anyone', () => {
  it.each([
    ['breaks a tie by the order of staffIds', [], 'ana'],
    [
      'prefers fewer booked minutes to fewer bookings',
      [
        createBooking('ana', '09:00'),
        createBooking('ben', '09:00', { durationMin: 15 }),
        createBooking('ben', '10:00', { durationMin: 15 }),
      ],
      'ben',
    ],
    [
      'prefers whoever holds the service at that start, however busy',
      [createBooking('ben', '09:00'), createBooking('ben', '11:00')],
      'ben',
    ],
    [
      'does not join an overlapping class with another start',
      [createBooking('ana', '10:30')],
      'ben',
    ],
    [
      'does not join a full class',
      [
        createBooking('ana', '11:00', { partySize: 3 }),
        createBooking('ben', '09:00', { durationMin: 120 }),
      ],
      'ben',
    ],
    [
      'does not join a cancelled class',
      [createBooking('ben', '11:00', { status: 'cancelled_by_shop' })],
      'ana',
    ],
    [
      'counts the minutes of a class once for all attendees',
      [
        createBooking('ana', '09:00', { durationMin: 90 }),
        createBooking('ben', '09:00'),
        createBooking('ben', '09:00'),
      ],
      'ben',
    ],
    [
      'counts the longest duration among attendees of one start',
      [
        createBooking('ana', '09:00', { durationMin: 90 }),
        createBooking('ana', '09:00', { durationMin: 30 }),
        createBooking('ben', '09:00'),
      ],
      'ben',
    ],
    [
      'does not count buffers as booked minutes',
      [
        createBooking('ana', '09:00'),
        createBooking('ben', '09:00', { durationMin: 45, bufferMin: 30 }),
      ],
      'ben',
    ],
    [
      'does not count the minutes of a declined booking',
      [createBooking('ana', '09:00', { status: 'declined' })],
      'ana',
    ],
  ])('%s', (_name, bookings, expected) => {
    const input = createSlotInput({ bookings });

    expect(assignStaff(input, getMondayMs('11:00'))).toBe(expected);
  });

  it("counts booked minutes on the shop's date, not the UTC date", () => {
    const input = createSlotInput({
      schedule: createSchedule({ timezone: 'America/New_York' }),
      // 01:00 UTC is Sunday evening in New York.
      bookings: [createBooking('ana', '01:00')],
    });

    expect(assignStaff(input, getMondayMs('13:00'))).toBe('ana');
  });

  it('does not split a party between two people', () => {
    const input = createSlotInput({
      partySize: 3,
      bookings: [createBooking('ana', '11:00'), createBooking('ben', '11:00')],
    });

    expect(assignStaff(input, getMondayMs('11:00'))).toBeNull();
  });

  it('refuses a start 1 ms off the grid', () => {
    expect(assignStaff(createSlotInput(), getMondayMs('10:00') + 1)).toBeNull();
  });
});
