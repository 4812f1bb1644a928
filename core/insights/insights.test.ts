import { describe, expect, it } from 'vitest';
import {
  createDateHours,
  createSchedule,
  createTimeBlock,
  MONDAY,
} from '../test/slot-fixtures';
import { computeInsights } from './insights';

const NEXT_MONDAY = '2027-06-14';

const toMs = (time, date = MONDAY) => Date.parse(`${date}T${time}Z`);

/** Covers two Mondays, on which the shop is open from 09:00 to 12:00. */
function computeFor({ bookings = [], staffMember, schedule }) {
  return computeInsights({
    from: MONDAY,
    to: NEXT_MONDAY,
    range: {
      startsFromMs: toMs('00:00'),
      startsBeforeMs: toMs('24:00', NEXT_MONDAY),
    },
    nowMs: toMs('24:00', NEXT_MONDAY),
    schedule: createSchedule(schedule),
    bookings: bookings.map((fields) => ({
      staffId: 'mia',
      serviceId: 'cut',
      status: 'completed',
      durationMin: 60,
      bufferMin: 0,
      partySize: 1,
      priceMinor: 4000,
      ...fields,
    })),
    services: [{ id: 'cut', name: 'Cut' }],
    staff: [
      {
        id: 'mia',
        name: 'Mia',
        active: true,
        firstStartMs: toMs('09:00'),
        lastStartMs: toMs('09:00'),
        ...staffMember,
      },
    ],
    visitSpans: [],
  });
}

describe('working time', () => {
  it('continues after the last booking of an active staff member', () => {
    expect(computeFor({}).workingMin).toBe(360);
  });

  it('ends with the last booking of an inactive staff member', () => {
    expect(computeFor({ staffMember: { active: false } }).workingMin).toBe(180);
  });

  it('starts on the date of the first booking', () => {
    const staffMember = { firstStartMs: toMs('11:00', NEXT_MONDAY) };

    expect(computeFor({ staffMember }).workingMin).toBe(180);
  });

  it('leaves out a day off', () => {
    const daysOff = [{ staffId: 'mia', startDate: MONDAY, endDate: MONDAY }];

    expect(computeFor({ schedule: { daysOff } }).workingMin).toBe(180);
  });

  it('leaves out a time block', () => {
    const timeBlocks = [createTimeBlock('mia', '11:30', '13:00')];

    expect(computeFor({ schedule: { timeBlocks } }).workingMin).toBe(330);
  });

  it('follows date hours on their date', () => {
    const dateHours = [createDateHours(null, 540, 840)];

    expect(computeFor({ schedule: { dateHours } }).workingMin).toBe(480);
  });
});

describe('filled time', () => {
  it('leaves out the part of a booking over a time block', () => {
    const bookings = [{ startMs: toMs('09:00') }];
    const timeBlocks = [createTimeBlock('mia', '09:45', '11:00')];

    expect(computeFor({ bookings, schedule: { timeBlocks } }).filledMin).toBe(
      45,
    );
  });

  it('counts a booking in a late opening', () => {
    const bookings = [{ startMs: toMs('13:00') }];
    const dateHours = [createDateHours(null, 540, 840)];

    expect(computeFor({ bookings, schedule: { dateHours } }).filledMin).toBe(
      60,
    );
  });

  it('leaves out the part of a booking after closing', () => {
    const bookings = [{ startMs: toMs('11:40') }];

    expect(computeFor({ bookings }).filledMin).toBe(20);
  });

  it('counts the overlap of two bookings once', () => {
    const bookings = [{ startMs: toMs('09:30') }, { startMs: toMs('09:00') }];

    expect(computeFor({ bookings }).filledMin).toBe(90);
  });
});

describe('busy hours', () => {
  function listHours(timezone, start, durationMin) {
    const bookings = [{ startMs: Date.parse(start), durationMin }];
    const { busyHours } = computeFor({ bookings, schedule: { timezone } });
    return busyHours.map(({ hour, bookingCount }) => [hour, bookingCount]);
  }

  it('follow the wall clock of a half-hour timezone', () => {
    expect(listHours('Asia/Kolkata', '2027-06-07T04:00Z', 60)).toEqual([
      [9, 1],
      [10, 1],
    ]);
  });

  it('leave out the hour that daylight saving skips', () => {
    expect(listHours('America/New_York', '2027-03-14T06:30Z', 60)).toEqual([
      [1, 1],
      [3, 1],
    ]);
  });

  it('count a booking once in the hour that repeats', () => {
    expect(listHours('America/New_York', '2027-11-07T05:00Z', 120)).toEqual([
      [1, 1],
    ]);
  });
});
