import { expect, it } from 'vitest';
import { getMonth } from './month';

it.each([
  ['2027-01-31', '2027-01-01', '2027-01-31'],
  ['2028-02-01', '2028-02-01', '2028-02-29'],
  ['2027-12-15', '2027-12-01', '2027-12-31'],
])('puts %s in the month from %s to %s', (date, from, to) => {
  expect(getMonth(date)).toEqual({ from, to });
});
