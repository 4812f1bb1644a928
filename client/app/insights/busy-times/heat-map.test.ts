import { Formatter } from '@dayline/core';
import { describeBusiestHour, listColumnHours } from './heat-map';

const formatter = new Formatter({
  locale: 'en-GB',
  uses24HourClock: true,
  timezone: 'UTC',
});

describe('listColumnHours', () => {
  it.each([
    [[9, 18], 9, 18],
    [[10], 10, 17],
    [[23], 16, 23],
    [[0, 23], 0, 23],
  ])('spans busy hours %j from %i to %i', (hours, firstHour, lastHour) => {
    const columnHours = listColumnHours(hours.map((hour) => ({ hour })));

    expect([columnHours[0], columnHours.at(-1)]).toEqual([firstHour, lastHour]);
  });
});

describe('describeBusiestHour', () => {
  function describeMonday(bookingCounts) {
    const busyHours = bookingCounts.map((bookingCount, hour) => ({
      weekday: 1,
      hour,
      bookingCount,
    }));
    return describeBusiestHour(busyHours, formatter);
  }

  it('names the hour with the most bookings', () => {
    const busyHours = [
      { weekday: 1, hour: 10, bookingCount: 2 },
      { weekday: 6, hour: 23, bookingCount: 5 },
    ];

    expect(describeBusiestHour(busyHours, formatter)).toBe(
      'Busiest on Saturday from 23:00 to midnight, with 5\u00A0bookings.',
    );
  });

  it('counts the hours that tie', () => {
    expect(describeMonday([2, 1, 2, 2])).toMatch('Tied with 2 other hours.');
  });

  it('names no hour when all of them tie', () => {
    expect(describeMonday([1, 1])).toBe(
      'No time stands out. Each booked hour has 1\u00A0booking.',
    );
  });
});
