import { describe, expect, it } from 'vitest';
import {
  createBooking,
  createDateHours,
  createDayOff,
  createRange,
  createSchedule,
  createTimeBlock,
  getMondayMs,
} from '../test/slot-fixtures';
import { MS_PER_DAY } from '../time/calendar-date';
import { listConflictCauses, listConflicts } from './conflicts';

describe('listConflictCauses', () => {
  const interval = {
    startMs: getMondayMs('10:00'),
    endMs: getMondayMs('11:00'),
  };
  const daysOff = [createDayOff('ana')];
  const dateHours = [createDateHours(null, 630, 720)];
  const timeBlocks = [createTimeBlock('ana', '10:55', '11:30')];

  it.each([
    ['working time', {}, []],
    ['a day off', { daysOff }, ['day_off']],
    ["the shop's day off", { daysOff: [createDayOff(null)] }, ['day_off']],
    ['shorter date hours', { dateHours }, ['outside_hours']],
    ['a block', { timeBlocks }, ['time_block']],
    [
      'a block that only touches it',
      { timeBlocks: [createTimeBlock('ana', '11:00', '11:30')] },
      [],
    ],
    [
      "a colleague's block",
      { timeBlocks: [createTimeBlock('ben', '10:00', '11:00')] },
      [],
    ],
    [
      'all three at once',
      { daysOff, dateHours, timeBlocks },
      ['day_off', 'outside_hours', 'time_block'],
    ],
  ])('judges %s', (_name, overrides, expected) => {
    expect(
      listConflictCauses(createSchedule(overrides), 'ana', interval),
    ).toEqual(expected);
  });
});

describe('listConflicts', () => {
  it.each([
    [
      'whose buffer reaches a block',
      { timeBlocks: [createTimeBlock('ana', '11:00', '11:30')] },
    ],
    [
      'that date hours leave out',
      { dateHours: [createDateHours('ana', 660, 720)] },
    ],
  ])('lists a booking %s', (_name, overrides) => {
    const booking = createBooking('ana', '10:00', { bufferMin: 5 });

    expect(listConflicts(createSchedule(overrides), [booking])).toEqual([
      booking,
    ]);
  });

  it('omits a booking whose only cause was overridden', () => {
    const booking = {
      ...createBooking('ana', '15:00'),
      overriddenConflicts: ['outside_hours'],
    };

    expect(listConflicts(createSchedule(), [booking])).toEqual([]);
  });

  it('lists an overridden booking that gains another cause', () => {
    const schedule = createSchedule({ daysOff: [createDayOff('ana')] });
    const booking = {
      ...createBooking('ana', '15:00'),
      overriddenConflicts: ['outside_hours'],
    };

    expect(listConflicts(schedule, [booking])).toEqual([booking]);
  });

  it('lists only the bookings of the staff member who is off', () => {
    const schedule = createSchedule({ daysOff: [createDayOff('ana')] });
    const bookings = [
      createBooking('ana', '10:00'),
      createBooking('ben', '10:00'),
    ];

    expect(listConflicts(schedule, bookings)).toEqual([bookings[0]]);
  });

  it('lists a booking whose buffer runs past the close time', () => {
    const booking = createBooking('ana', '11:00', { bufferMin: 5 });

    expect(listConflicts(createSchedule(), [booking])).toEqual([booking]);
  });

  it.each([
    [
      'outside personal hours',
      [createRange(null, 540, 720), createRange('ana', 540, 600)],
    ],
    [
      'across two adjacent ranges',
      [createRange(null, 540, 630), createRange(null, 630, 720)],
    ],
  ])('lists a booking %s', (_name, hours) => {
    const booking = createBooking('ana', '10:00');

    expect(listConflicts(createSchedule({ hours }), [booking])).toEqual([
      booking,
    ]);
  });

  it("reads the hours of the shop's date, not the UTC date", () => {
    const schedule = createSchedule({ timezone: 'Pacific/Auckland' });
    const booking = createBooking('ana', '09:00', {
      startMs: Date.parse('2027-06-06T21:00:00.000Z'),
    });

    expect(listConflicts(schedule, [booking])).toEqual([]);
  });

  it('checks unsorted bookings against the hours of their own dates', () => {
    const [tuesday, nextMonday, sunday, monday] = [1, 7, -1, 0].map(
      (dayCount) =>
        createBooking('ana', '10:00', {
          startMs: getMondayMs('10:00') + dayCount * MS_PER_DAY,
        }),
    );

    const conflicts = listConflicts(createSchedule(), [
      tuesday,
      nextMonday,
      sunday,
      monday,
    ]);

    expect(conflicts).toEqual([sunday, tuesday]);
  });
});
