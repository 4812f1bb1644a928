import { Formatter, listDates } from '@dayline/core';
import { getPeriod } from '../period/periods';
import { listRevenueBars } from './revenue-bars';

const TODAY = '2027-02-03';
const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: null,
  timezone: 'UTC',
});

/** Lists the bars of a period in progress that has one booking a day. */
function listBars(unit) {
  const period = getPeriod(unit, TODAY, 1);
  const days = listDates(period.from, TODAY).map((date) => ({
    date,
    revenueMinor: 100,
    completedCount: 1,
  }));
  return listRevenueBars(period, days, formatter);
}

it("sums a year's days by month", () => {
  expect(listBars('year').slice(0, 2)).toMatchObject([
    { label: 'January 2027', revenueMinor: 3100, completedCount: 31 },
    { label: 'February 2027', revenueMinor: 300, completedCount: 3 },
  ]);
});

it.each([
  ['week', 4],
  ['month', 25],
  ['year', 10],
])('ends a %s in progress with %i future bars', (unit, expectedCount) => {
  expect(listBars(unit).filter((bar) => bar.isFuture)).toHaveLength(
    expectedCount,
  );
});
