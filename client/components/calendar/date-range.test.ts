import { extendDateRange } from './date-range';

const SINGLE_DAY = { from: '2027-06-10', to: '2027-06-10' };

it('starts with a single day', () => {
  expect(extendDateRange(null, '2027-06-10')).toEqual(SINGLE_DAY);
});

it('extends a single day to a later date', () => {
  expect(extendDateRange(SINGLE_DAY, '2027-07-02')).toEqual({
    from: '2027-06-10',
    to: '2027-07-02',
  });
});

it('starts again at an earlier date', () => {
  expect(extendDateRange(SINGLE_DAY, '2027-06-09')).toEqual({
    from: '2027-06-09',
    to: '2027-06-09',
  });
});

it('starts again once the range has several days', () => {
  const range = { from: '2027-06-01', to: '2027-06-03' };

  expect(extendDateRange(range, '2027-06-10')).toEqual(SINGLE_DAY);
});
