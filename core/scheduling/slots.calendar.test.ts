/** Ana and Ben work from 09:00 to 12:00. The service takes 60 minutes and has 3 seats. */
import { describe, expect, it } from 'vitest';
import {
  createBooking,
  createClass,
  createDateHours,
  createDayOff,
  createRange,
  createSchedule,
  createSlotInput,
  createTimeBlock,
  getMondayMs,
  getSlotDay,
  listStarts,
} from '../test/slot-fixtures';
import { MS_PER_DAY, MS_PER_MINUTE } from '../time/calendar-date';
import { assignStaff, assignStaffAtAnyTime } from './slots';

/** Returns each start as `HH:mm` in UTC. */
function listTimes(input, date?) {
  return listStarts(input, date).map((startAt) => startAt.slice(11, 16));
}

function createInput(schedule, overrides?) {
  return createSlotInput({ schedule: createSchedule(schedule), ...overrides });
}

describe('a time block', () => {
  const timeBlocks = [createTimeBlock('ana', '10:00', '10:15')];

  it('removes the starts that overlap it and keeps the grid', () => {
    const input = createInput({ timeBlocks }, { staffIds: ['ana'] });

    expect(listTimes(input)).toEqual(['09:00', '11:00']);
  });

  it('passes its start to a colleague', () => {
    expect(assignStaff(createInput({ timeBlocks }), getMondayMs('10:00'))).toBe(
      'ben',
    );
  });

  it('counts when it began on the previous date', () => {
    const endMs = getMondayMs('10:00');
    const block = { staffId: 'ana', startMs: endMs - MS_PER_DAY, endMs };
    const input = createInput({ timeBlocks: [block] }, { staffIds: ['ana'] });

    expect(listTimes(input)).toEqual(['10:00', '11:00']);
  });

  it('makes a day full, not closed', () => {
    const input = createInput(
      { timeBlocks: [createTimeBlock('ana', '09:00', '12:00')] },
      { staffIds: ['ana'] },
    );

    expect(getSlotDay(input)).toMatchObject({ closed: false, slots: [] });
  });
});

describe('date hours', () => {
  it('of the shop start their own grid', () => {
    const input = createInput({ dateHours: [createDateHours(null, 690, 810)] });

    expect(listTimes(input)).toEqual(['11:30', '12:30']);
  });

  it("of a person filter the shop's grid", () => {
    const dateHours = [createDateHours('ana', 570, 720)];

    expect(
      listTimes(createInput({ dateHours }, { staffIds: ['ana'] })),
    ).toEqual(['10:00', '11:00']);
  });

  it('open a closed weekday', () => {
    const input = createInput({
      hours: [],
      dateHours: [createDateHours(null, 540, 720)],
    });

    expect(getSlotDay(input).closed).toBe(false);
  });
});

describe('startTimes', () => {
  const service = createClass([
    { staffId: 'ben', weekday: 1, startMin: 650 },
    { staffId: 'ana', weekday: 1, startMin: 550 },
  ]);

  it('replace the grid, earliest first', () => {
    expect(listTimes(createSlotInput({ service }))).toEqual(['09:10', '10:50']);
  });

  it('leave no grid on other weekdays', () => {
    const input = createInput(
      { hours: [createRange(null, 540, 720, 2)] },
      { service },
    );

    expect(listTimes(input, '2027-06-08')).toEqual([]);
  });

  it('go to their teacher', () => {
    expect(
      assignStaff(createSlotInput({ service }), getMondayMs('10:50')),
    ).toBe('ben');
  });

  it('are not offered without their teacher', () => {
    expect(listTimes(createSlotInput({ service, staffIds: ['ana'] }))).toEqual([
      '09:10',
    ]);
  });

  it('list a start that two people teach once', () => {
    const startTimes = ['ana', 'ben'].map((staffId) => ({
      staffId,
      weekday: 1,
      startMin: 540,
    }));

    expect(
      listTimes(createSlotInput({ service: createClass(startTimes) })),
    ).toEqual(['09:00']);
  });

  it.each([
    ['has a day off', { daysOff: [createDayOff('ana')] }, []],
    [
      'has a block',
      { timeBlocks: [createTimeBlock('ana', '10:00', '10:30')] },
      [],
    ],
    ['starts later', { dateHours: [createDateHours('ana', 600, 720)] }, []],
    [
      'has another service',
      {},
      [createBooking('ana', '09:00', { serviceId: 'cut' })],
    ],
    ['has a full class', {}, [createBooking('ana', '09:10', { partySize: 3 })]],
  ])('lose the start whose teacher %s', (_name, schedule, bookings) => {
    expect(listTimes(createInput(schedule, { service, bookings }))).toEqual([
      '10:50',
    ]);
  });

  it('go to a colleague who holds the class of an absent teacher', () => {
    const input = createInput(
      { daysOff: [createDayOff('ana')] },
      { service, bookings: [createBooking('ben', '09:10')] },
    );

    expect(assignStaff(input, getMondayMs('09:10'))).toBe('ben');
  });

  it.each([
    ['skip a time in the DST gap', '2027-03-14', 150, []],
    ['offer a repeated time once', '2027-11-07', 90, ['05:30']],
  ])('%s', (_name, date, startMin, expected) => {
    const input = createInput(
      { timezone: 'America/New_York', hours: [createRange(null, 0, 720, 0)] },
      { service: createClass([{ staffId: 'ana', weekday: 0, startMin }]) },
    );

    expect(listTimes(input, date)).toEqual(expected);
  });
});

describe('assignStaffAtAnyTime', () => {
  it.each([
    ['off the grid', {}, '10:07'],
    ['outside the hours', {}, '20:00'],
    ['on a day off', { daysOff: [createDayOff(null)] }, '10:00'],
    [
      'over a block',
      { timeBlocks: [createTimeBlock('ana', '10:00', '11:00')] },
      '10:00',
    ],
  ])('accepts a start %s', (_name, schedule, time) => {
    const input = createInput(schedule, { staffIds: ['ana'] });

    expect(assignStaffAtAnyTime(input, getMondayMs(time))).toBe('ana');
  });

  it.each([
    ['a full class', { partySize: 3 }],
    ['another service', { serviceId: 'cut' }],
    [
      'a booking of the next date',
      { serviceId: 'cut', startMs: getMondayMs('24:00') + 15 * MS_PER_MINUTE },
    ],
  ])('refuses a start that overlaps %s', (_name, fields) => {
    const bookings = [createBooking('ana', '23:30', fields)];
    const input = createSlotInput({ staffIds: ['ana'], bookings });

    expect(assignStaffAtAnyTime(input, getMondayMs('23:30'))).toBeNull();
  });

  it.each([
    [
      'works at that time',
      { timeBlocks: [createTimeBlock('ana', '10:00', '11:00')] },
      [],
      '10:07',
    ],
    ['has no day off', { daysOff: [createDayOff('ana')] }, [], '20:00'],
    [
      'holds the class, even over a block',
      { timeBlocks: [createTimeBlock('ben', '10:00', '11:00')] },
      [createBooking('ben', '10:07')],
      '10:07',
    ],
    [
      'works, if the class holder has a day off',
      { daysOff: [createDayOff('ana')] },
      [createBooking('ana', '10:07')],
      '10:07',
    ],
  ])('prefers the person who %s', (_name, schedule, bookings, time) => {
    const input = createInput(schedule, { bookings });

    expect(assignStaffAtAnyTime(input, getMondayMs(time))).toBe('ben');
  });
});
