import { describe, expect, it } from 'vitest';
import {
  createBooking,
  createDayOff,
  createRange,
  createSchedule,
  getMondayMs,
} from '../test/slot-fixtures';
import { MS_PER_DAY } from '../time/calendar-date';
import { listConflicts } from './conflicts';

describe('listConflicts', () => {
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
