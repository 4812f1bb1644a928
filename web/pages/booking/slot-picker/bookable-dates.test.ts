import { expect, it } from 'vitest';
import { getBookableDates, getDayStatus } from './bookable-dates';

const DATES = {
  today: '2027-01-08',
  firstDate: '2027-01-09',
  lastDate: '2027-01-22',
};

it("gives the window's dates in the shop's timezone", () => {
  const bookingWindow = {
    nowMs: Date.parse('2027-01-09T07:30:00.000Z'),
    leadTimeMin: 60,
    advanceDays: 14,
  };

  expect(getBookableDates(bookingWindow, 'America/Los_Angeles')).toEqual(DATES);
});

it.each([
  ['2027-01-09', 'too_soon'],
  ['2027-01-10', 'full'],
  ['2027-01-22', 'too_far'],
])('gives the open day %s without slots the status %s', (date, expected) => {
  expect(getDayStatus({ date, closed: false, slots: [] }, DATES)).toBe(
    expected,
  );
});

it('does not count a day without a class as full', () => {
  const day = { date: '2027-01-10', closed: false, hasClass: false, slots: [] };

  expect(getDayStatus(day, DATES)).toBe('no_class');
});
