import { Formatter } from '@dayline/core';
import {
  listHourOptions,
  listMinuteOptions,
  listPeriodOptions,
} from './time-options';

const LOCALE_OPTIONS = { locale: 'en-US', timezone: 'UTC' };
const formatter12Hour = new Formatter({
  ...LOCALE_OPTIONS,
  uses24HourClock: false,
});
const formatter24Hour = new Formatter({
  ...LOCALE_OPTIONS,
  uses24HourClock: true,
});

function joinLabels(options) {
  return options.map(({ label }) => label).join(' ');
}

it('offers the same clock time before and after noon', () => {
  expect(listPeriodOptions(formatter12Hour, 21 * 60 + 30)).toEqual([
    { label: 'AM', minuteOfDay: 9 * 60 + 30 },
    { label: 'PM', minuteOfDay: 21 * 60 + 30 },
  ]);
});

it('offers no day period on a 24-hour clock', () => {
  expect(listPeriodOptions(formatter24Hour, 9 * 60)).toEqual([]);
});

it('starts the hours of a 12-hour clock at 12', () => {
  expect(joinLabels(listHourOptions(formatter12Hour, 9 * 60))).toBe(
    '12 1 2 3 4 5 6 7 8 9 10 11',
  );
});

it('offers every hour on a 24-hour clock', () => {
  expect(listHourOptions(formatter24Hour, 9 * 60)).toHaveLength(24);
});

it('keeps the day period and the minutes when the hour changes', () => {
  const [noonOption] = listHourOptions(formatter12Hour, 18 * 60 + 7);

  expect(noonOption.minuteOfDay).toBe(12 * 60 + 7);
});

it('offers minutes in steps of 5', () => {
  expect(joinLabels(listMinuteOptions(9 * 60 + 7))).toBe(
    ':00 :05 :10 :15 :20 :25 :30 :35 :40 :45 :50 :55',
  );
});
