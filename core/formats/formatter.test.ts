import { describe, expect, it, onTestFinished, vi } from 'vitest';
import {
  formatCount,
  formatDuration,
  Formatter,
  splitDayPeriod,
} from './formatter';

const TODAY = '2027-01-08';

function createFormatter(overrides = {}) {
  return new Formatter({
    locale: 'en-US',
    uses24HourClock: null,
    timezone: 'America/New_York',
    ...overrides,
  });
}

/** ICU versions differ in which no-break space they use. */
function normalizeSpaces(text) {
  return text.replace(/\s/g, ' ');
}

describe('dates', () => {
  const formatter = createFormatter();

  it.each([
    ['fa-IR', '۲۰۲۷'],
    ['th-TH', '2027'],
  ])('uses the Gregorian calendar in %s', (locale, year) => {
    expect(createFormatter({ locale }).formatDate(TODAY, 'month')).toContain(
      year,
    );
  });

  it("joins the shop's relative date and time", () => {
    const text = formatter.formatDateTime('2027-01-09T04:30:00.000Z', TODAY);

    expect(normalizeSpaces(text)).toBe('Today, 11:30 PM');
  });

  it.each([
    ['2027-01-09T04:59:59.999Z', '2027-01-08'],
    ['2027-01-09T05:00:00.000Z', '2027-01-09'],
  ])("puts %s on the shop's date %s", (timestamp, expected) => {
    expect(formatter.getDate(timestamp)).toBe(expected);
  });

  it.each([
    ['heading', 'Friday, Jan 8'],
    ['medium', 'Fri, Jan 8'],
    ['mediumWithYear', 'Fri, Jan 8, 2027'],
    ['short', 'Jan 8'],
    ['shortWithYear', 'Jan 8, 2027'],
    ['month', 'January 2027'],
    ['weekday', 'Friday'],
    ['shortWeekday', 'Fri'],
  ])('writes the %s style as %j', (style, expected) => {
    expect(formatter.formatDate(TODAY, style)).toBe(expected);
  });

  it.each([
    ['en-GB', '8 Jan'],
    ['de-DE', '8. Jan.'],
    ['ja-JP', '1月8日'],
  ])('follows the locale %s', (locale, expected) => {
    expect(createFormatter({ locale }).formatDate(TODAY, 'short')).toBe(
      expected,
    );
  });

  it.each([
    ['2027-01-08', 'Today'],
    ['2027-01-09', 'Tomorrow'],
    ['2027-01-07', 'Yesterday'],
    ['2027-01-10', 'Sun, Jan 10'],
    ['2026-12-31', 'Thu, Dec 31, 2026'],
  ])('writes %s relative to today as %j', (date, expected) => {
    expect(formatter.formatRelativeDate(date, TODAY)).toBe(expected);
  });

  it.each([
    ['2027-01-18', '2027-01-18', 'Jan 18'],
    ['2027-01-18', '2027-01-19', 'Jan 18 – Jan 19'],
    ['2027-12-24', '2028-01-02', 'Dec 24, 2027 – Jan 2, 2028'],
  ])('writes the range %s to %s as %j', (from, to, expected) => {
    expect(formatter.formatDateRange(from, to, TODAY)).toBe(expected);
  });

  it.each([
    [0, 'weekday', 'Sunday'],
    [6, 'shortWeekday', 'Sat'],
  ])('names weekday %i in the %s style %j', (weekday, style, expected) => {
    expect(formatter.formatWeekday(weekday, style)).toBe(expected);
  });
});

describe('times', () => {
  it.each([
    ['en-US', null, '2:30 PM'],
    ['en-US', true, '14:30'],
    ['en-GB', null, '14:30'],
    ['en-GB', false, '2:30 pm'],
    ['fi-FI', null, '14.30'],
    ['ja-JP', false, '午後2:30'],
  ])(
    'in %s with uses24HourClock %s writes %j',
    (locale, uses24HourClock, expected) => {
      const formatter = createFormatter({ locale, uses24HourClock });

      const time = formatter.formatTime('2027-01-08T19:30:00.000Z');

      expect(normalizeSpaces(time)).toBe(expected);
    },
  );

  it.each([
    [0, false, '12:00 AM'],
    [720, false, '12:00 PM'],
    [1440, false, '12:00 AM'],
    [0, true, '00:00'],
    [1439, true, '23:59'],
    [1440, true, '00:00'],
  ])(
    'writes minute %i with uses24HourClock %s as %j',
    (minuteOfDay, uses24HourClock, expected) => {
      const formatter = createFormatter({ uses24HourClock });

      const time = formatter.formatMinuteOfDay(minuteOfDay);

      expect(normalizeSpaces(time)).toBe(expected);
    },
  );

  it.each([
    ['en-US', false, '9 AM'],
    ['en-US', true, '09:00'],
    ['ar-EG', false, '٩ ص'],
  ])(
    'in %s with uses24HourClock %s labels hour 9 as %j',
    (locale, uses24HourClock, expected) => {
      const label = createFormatter({ locale, uses24HourClock }).formatHour(9);

      expect(normalizeSpaces(label)).toBe(expected);
    },
  );

  it.each([
    [540, '9 AM'],
    [570, '9:30 AM'],
    [1440, 'midnight'],
  ])('shortens minute %i to %j', (minuteOfDay, expected) => {
    const label = createFormatter().formatShortTime(minuteOfDay);

    expect(normalizeSpaces(label)).toBe(expected);
  });

  it('converts each end of a range with its own offset', () => {
    const range = createFormatter().formatTimeRange(
      '2027-03-14T06:30:00.000Z',
      '2027-03-14T07:30:00.000Z',
    );

    expect(normalizeSpaces(range)).toBe('1:30 AM – 3:30 AM');
  });
});

describe('prices', () => {
  it.each([
    [0, 'USD', 'en-US', '$0'],
    [125_050, 'USD', 'en-US', '$1,250.50'],
    [125_050, 'EUR', 'de-DE', '1.250,50 €'],
    [1250, 'JPY', 'en-US', '¥1,250'],
    [1250, 'KWD', 'en-US', 'KWD 1.250'],
    [1250, 'IQD', 'en-US', 'IQD 1.250'],
  ])('writes %i %s in %s as %j', (priceMinor, currency, locale, expected) => {
    const price = createFormatter({ locale }).formatPrice(priceMinor, currency);

    expect(normalizeSpaces(price)).toBe(expected);
  });

  it('caches a separate format per currency and decimal count', () => {
    const formatter = createFormatter();

    expect([
      formatter.formatPrice(5500, 'USD'),
      formatter.formatPrice(1250, 'USD'),
      formatter.formatPrice(1250, 'EUR'),
    ]).toEqual(['$55', '$12.50', '€12.50']);
  });
});

describe('getCurrencySymbol', () => {
  it.each([
    ['USD', 'en-US', '$'],
    ['CAD', 'en-US', 'CA$'],
    ['EUR', 'de-DE', '€'],
    ['KWD', 'en-US', 'KWD'],
  ])('writes %s in %s as %j', (currency, locale, expected) => {
    const symbol = createFormatter({ locale }).getCurrencySymbol(currency);

    expect(symbol).toBe(expected);
  });
});

describe('formatRating', () => {
  it.each([
    [14 / 3, 'en-US', '4.7'],
    [5, 'en-US', '5.0'],
    [4.5, 'de-DE', '4,5'],
  ])('writes %d in %s as %j', (average, locale, expected) => {
    expect(createFormatter({ locale }).formatRating(average)).toBe(expected);
  });

  it('leaves no tie for Intl to round', () => {
    const format = vi.fn();
    const spy = vi
      .spyOn(Intl.NumberFormat.prototype, 'format', 'get')
      .mockReturnValue(format);
    onTestFinished(() => spy.mockRestore());

    createFormatter({}).formatRating(4.25);

    expect(format).toHaveBeenCalledWith(4.3);
  });
});

describe('formatDuration', () => {
  it.each([
    [0, '0 min'],
    [45, '45 min'],
    [120, '2 h'],
    [150, '2 h 30 min'],
  ])('writes %i minutes as %j', (durationMin, expected) => {
    expect(formatDuration(durationMin)).toBe(expected);
  });
});

describe('numbers', () => {
  const formatter = createFormatter({ locale: 'de-DE' });

  it('groups digits as the locale does', () => {
    expect(formatter.formatNumber(12500)).toBe('12.500');
  });

  it.each([
    [1, '1 booking'],
    [1250, '1.250 bookings'],
  ])('writes the count %i as %j', (count, expected) => {
    expect(formatter.formatLargeCount(count, 'booking')).toBe(expected);
  });

  it('rounds a rate to a whole percentage', () => {
    expect(normalizeSpaces(formatter.formatPercent(0.738))).toBe('74 %');
  });
});

describe('formatCount', () => {
  it.each([
    [0, '0 bookings'],
    [1, '1 booking'],
    [2, '2 bookings'],
  ])('writes %i as %j', (count, expected) => {
    expect(formatCount(count, 'booking')).toBe(expected);
  });

  it('takes an irregular plural', () => {
    expect(formatCount(3, 'person', 'people')).toBe('3 people');
  });
});

describe('splitDayPeriod', () => {
  it.each([
    ['9:30\u202fAM', '9:30', 'AM'],
    ['9 AM', '9', 'AM'],
    ['14:30', '14:30', ''],
    ['14 h 30', '14 h 30', ''],
    ['午後2:30', '2:30', '午後'],
    ['২:৩০ PM', '২:৩০', 'PM'],
  ])('splits %j into %j and %j', (time, digits, dayPeriod) => {
    expect(splitDayPeriod(time)).toEqual({ digits, dayPeriod });
  });
});
