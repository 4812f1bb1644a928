import {
  getComparisonQuery,
  getPeriod,
  getPeriodQuery,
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

it('ends the query of a period in progress now', () => {
  const year = getPeriod('year', '2027-01-08', MONDAY);

  expect(getPeriodQuery(year, '2027-01-08')).toMatchObject({
    to: '2027-01-08',
    untilCurrentTime: true,
  });
});

describe('getComparisonQuery', () => {
  it('selects the whole previous period once a period has ended', () => {
    const february = getPeriod('month', '2027-02-01', MONDAY);

    expect(getComparisonQuery(february, '2027-03-01')).toEqual({
      from: '2027-01-01',
      to: '2027-01-31',
      untilCurrentTime: false,
    });
  });

  it.each([
    ['week', '2027-01-08', '2026-12-28', '2027-01-01', true],
    ['month', '2027-03-28', '2027-02-01', '2027-02-28', true],
    ['month', '2027-03-30', '2027-02-01', '2027-02-28', false],
    ['year', '2028-02-29', '2027-01-01', '2027-02-28', false],
    ['year', '2028-03-01', '2027-01-01', '2027-03-01', true],
  ])(
    'for a %s in progress on %s selects %s to %s, with untilCurrentTime %s',
    (unit, today, from, to, untilCurrentTime) => {
      const period = getPeriod(unit, today, MONDAY);

      expect(getComparisonQuery(period, today)).toEqual({
        from,
        to,
        untilCurrentTime,
      });
    },
  );
});
