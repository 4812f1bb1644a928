import { describe, expect, it } from 'vitest';
import { Formatter } from '../formats/formatter';
import {
  describeDayHours,
  describeOpenStatus,
  describeOpenWeekdays,
  describePageOpenStatus,
  listHoursExceptions,
} from './hours-summary';

const MONDAY = '2027-06-07';
const timezone = 'America/New_York';
const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: false,
  timezone,
});

function createRange(openHour, closeHour, fields = {}) {
  return {
    staffId: null,
    weekday: 1,
    openMin: openHour * 60,
    closeMin: closeHour * 60,
    ...fields,
  };
}

function describeMondayAt(hour, hours, daysOff = []) {
  const now = { date: MONDAY, minuteOfDay: hour * 60 };
  // Intl may put a narrow no-break space before AM and PM.
  return describeOpenStatus(
    { timezone, hours, daysOff, dateHours: [] },
    now,
    formatter,
  ).replace(/\s/g, ' ');
}

describe('describeOpenStatus', () => {
  it.each([
    [8, 'Opens at 9:30 AM'],
    [9.5, 'Open until 1 PM'],
    [13, 'Opens at 2 PM'],
    [17, 'Open until 6 PM'],
    [18, 'Closed now'],
  ])('at hour %d of a day with a break reads "%s"', (hour, expected) => {
    const hours = [createRange(9.5, 13), createRange(14, 18)];

    expect(describeMondayAt(hour, hours)).toBe(expected);
  });

  it('reads two adjacent ranges as one', () => {
    const hours = [createRange(9, 13), createRange(13, 18)];

    expect(describeMondayAt(10, hours)).toBe('Open until 6 PM');
  });

  it('names midnight', () => {
    expect(describeMondayAt(10, [createRange(9, 24)])).toBe(
      'Open until midnight',
    );
  });

  it('is closed on a day off', () => {
    const dayOff = { staffId: null, startDate: MONDAY, endDate: MONDAY };

    expect(describeMondayAt(10, [createRange(9, 18)], [dayOff])).toBe(
      'Closed today',
    );
  });

  it('is not set when only a staff member has hours', () => {
    const hours = [createRange(9, 18, { staffId: 'maya' })];

    expect(describeMondayAt(10, hours)).toBe('Not set');
  });
});

describe('describeOpenWeekdays', () => {
  it.each([
    [[0, 1, 2, 3, 4, 5, 6], 0, 'Every day'],
    [[1, 2, 3, 4, 5, 6], 0, 'Mon to Sat'],
    [[1, 2, 3, 5], 0, 'Mon to Wed, Fri'],
    [[0, 6], 1, 'Sat, Sun'],
  ])(
    'words weekdays %j with firstWeekday %d as "%s"',
    (weekdays, firstWeekday, expected) => {
      const hours = weekdays.map((weekday) => createRange(9, 18, { weekday }));

      expect(describeOpenWeekdays(hours, firstWeekday, formatter)).toBe(
        expected,
      );
    },
  );
});

describe('describePageOpenStatus', () => {
  function describePageAt(hour, daysOff = []) {
    const hours = [{ weekday: 1, openMin: 540, closeMin: 1440 }];
    const now = { date: MONDAY, minuteOfDay: hour * 60 };
    return describePageOpenStatus(
      { shop: { timezone }, hours, daysOff, dateHours: [] },
      now,
      formatter,
    );
  }

  it('separates the first word of an open shop', () => {
    expect(describePageAt(10)).toEqual({
      isOpen: true,
      firstWord: 'Open',
      remainder: 'until midnight',
    });
  });

  it('is not open before the open time', () => {
    expect(describePageAt(8)).toMatchObject({
      isOpen: false,
      firstWord: 'Opens',
    });
  });

  it('is not open on a day off', () => {
    const dayOff = { startDate: MONDAY, endDate: MONDAY };

    expect(describePageAt(10, [dayOff]).isOpen).toBe(false);
  });
});

function createPage(fields) {
  const hours = [createRange(9, 12), createRange(13, 24)];
  return { shop: { timezone }, hours, daysOff: [], dateHours: [], ...fields };
}

const LATE_MONDAY = {
  date: MONDAY,
  ranges: [{ openMin: 600, closeMin: 1260 }],
};

describe('describeDayHours', () => {
  const sunday = '2027-06-06';
  const page = createPage({ dateHours: [LATE_MONDAY] });

  it('writes each weekly range on its own line', () => {
    expect(describeDayHours(page, 1, sunday, formatter)).toMatch(
      /^9:00\sAM – 12:00\sPM\n1:00\sPM – Midnight$/,
    );
  });

  it('says Closed for a weekday with no range', () => {
    expect(describeDayHours(page, 2, sunday, formatter)).toBe('Closed');
  });

  it("gives today the hours of today's date", () => {
    expect(describeDayHours(page, 1, MONDAY, formatter)).toMatch(
      /^10:00\sAM – 9:00\sPM$/,
    );
  });
});

describe('listHoursExceptions', () => {
  const today = '2027-06-01';

  it('orders days off and date hours by date', () => {
    const page = createPage({
      dateHours: [LATE_MONDAY],
      daysOff: [{ startDate: '2027-06-03', endDate: '2027-06-04' }],
    });

    expect(listHoursExceptions(page, today, formatter)).toEqual([
      { dates: 'Jun 3 – Jun 4', hours: 'Closed' },
      { dates: 'Mon, Jun 7', hours: expect.stringMatching(/9:00\sPM$/) },
    ]);
  });

  it('omits the hours of a day off', () => {
    const page = createPage({
      dateHours: [LATE_MONDAY],
      daysOff: [{ startDate: MONDAY, endDate: MONDAY }],
    });

    expect(listHoursExceptions(page, today, formatter)).toEqual([
      { dates: 'Mon, Jun 7', hours: 'Closed' },
    ]);
  });
});
