import {
  getComparisonRange,
  getElapsedRange,
  getPeriod,
  shiftPeriod,
} from './periods';

const MONDAY = 1;

describe('getPeriod', () => {
  it.each([
    [0, '2027-01-03', '2027-01-09'],
    [1, '2026-12-28', '2027-01-03'],
    [6, '2027-01-02', '2027-01-08'],
  ])('starts a week on weekday %i', (firstWeekday, from, to) => {
    expect(getPeriod('week', '2027-01-03', firstWeekday)).toMatchObject({
      from,
      to,
    });
  });

  it.each([
    ['month', '2028-02-01', '2028-02-29'],
    ['year', '2028-01-01', '2028-12-31'],
  ])('spans a calendar %s', (unit, from, to) => {
    expect(getPeriod(unit, '2028-02-10', MONDAY)).toEqual({ unit, from, to });
  });
});

it('shifts a month across the end of a year', () => {
  const january = getPeriod('month', '2027-01-08', MONDAY);

  expect(shiftPeriod(january, -1)).toMatchObject({
    from: '2026-12-01',
    to: '2026-12-31',
  });
});

it('ends the elapsed range of a period in progress today', () => {
  const year = getPeriod('year', '2027-01-08', MONDAY);

  expect(getElapsedRange(year, '2027-01-08').to).toBe('2027-01-08');
});

describe('getComparisonRange', () => {
  it('is the whole previous period once a period has ended', () => {
    const february = getPeriod('month', '2027-02-01', MONDAY);

    expect(getComparisonRange(february, '2027-03-01')).toEqual({
      from: '2027-01-01',
      to: '2027-01-31',
    });
  });

  it.each([
    ['week', '2027-01-08', '2026-12-28', '2027-01-01'],
    ['month', '2027-01-08', '2026-12-01', '2026-12-08'],
    ['month', '2027-03-30', '2027-02-01', '2027-02-28'],
    ['year', '2028-02-29', '2027-01-01', '2027-02-28'],
    ['year', '2028-03-01', '2027-01-01', '2027-03-01'],
  ])('for a %s in progress on %s is %s to %s', (unit, today, from, to) => {
    const period = getPeriod(unit, today, MONDAY);

    expect(getComparisonRange(period, today)).toEqual({ from, to });
  });
});
