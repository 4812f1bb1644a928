import { expect, it } from 'vitest';
import { getWeek } from './week';

const TODAY = '2027-01-08';

it.each([
  ['2027-01-08', '2027-01-08', '2027-01-14'],
  ['2027-01-14', '2027-01-08', '2027-01-14'],
  ['2027-01-15', '2027-01-15', '2027-01-21'],
  ['2027-01-07', '2027-01-01', '2027-01-07'],
])('puts %s in the week from %s to %s', (date, from, to) => {
  expect(getWeek(date, TODAY)).toEqual({ from, to });
});
