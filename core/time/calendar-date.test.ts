import { describe, expect, it } from 'vitest';
import {
  addDays,
  countDates,
  getWeekday,
  listDates,
  listWeekdays,
} from './calendar-date';

describe('addDays', () => {
  it.each([
    ['the end of a year', '2027-12-31', 1, '2028-01-01'],
    ['a leap day', '2028-02-28', 2, '2028-03-01'],
    ['the start of a month, backwards', '2027-03-01', -1, '2027-02-28'],
    ["New York's 23-hour date", '2027-03-13', 2, '2027-03-15'],
    ["Lord Howe's 24.5-hour date", '2027-04-03', 2, '2027-04-05'],
  ])('crosses %s', (_name, date, dayCount, expected) => {
    expect(addDays(date, dayCount)).toBe(expected);
  });
});

describe('getWeekday', () => {
  it('numbers Sunday 0 and Saturday 6', () => {
    expect(['2027-06-06', '2027-06-12'].map(getWeekday)).toEqual([0, 6]);
  });
});

describe('listWeekdays', () => {
  it('wraps around to Sunday in a week that starts on Monday', () => {
    expect(listWeekdays(1)).toEqual([1, 2, 3, 4, 5, 6, 0]);
  });
});

describe('countDates', () => {
  it.each([
    ['2027-06-07', '2027-06-07', 1],
    ['2027-03-01', '2027-04-30', 61],
    ['2028-01-01', '2028-12-31', 366],
  ])('counts %s to %s as %i', (from, to, expected) => {
    expect(countDates(from, to)).toBe(expected);
  });
});

describe('listDates', () => {
  it('includes both ends', () => {
    expect(listDates('2027-11-06', '2027-11-08')).toEqual([
      '2027-11-06',
      '2027-11-07',
      '2027-11-08',
    ]);
  });

  it('is empty for a reversed range', () => {
    expect(listDates('2027-06-07', '2027-06-01')).toEqual([]);
  });
});
