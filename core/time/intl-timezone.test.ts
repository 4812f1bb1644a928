import { beforeAll, describe, expect, it, vi } from 'vitest';
import { MS_PER_MINUTE } from './calendar-date';
import { getUtcOffsetMs, isValidTimezone } from './timezone';
import { toWallClock } from './wall-clock';

const SUMMER_NOON_MS = Date.parse('2027-07-01T12:00Z');

describe('in a runtime that knows only Europe/Kiev', () => {
  beforeAll(() => {
    const { DateTimeFormat } = Intl;
    const spy = vi
      .spyOn(Intl, 'DateTimeFormat')
      .mockImplementation(function (locale, options) {
        if (options?.timeZone === 'Europe/Kyiv') {
          throw new RangeError('Invalid timezone name');
        }
        return new DateTimeFormat(locale, options);
      });
    return () => spy.mockRestore();
  });

  it('accepts Europe/Kyiv', () => {
    expect(isValidTimezone('Europe/Kyiv')).toBe(true);
  });

  it('reads the offset of Europe/Kyiv', () => {
    expect(getUtcOffsetMs(SUMMER_NOON_MS, 'Europe/Kyiv')).toBe(
      180 * MS_PER_MINUTE,
    );
  });

  it('reads the wall clock of Europe/Kyiv', () => {
    expect(toWallClock(SUMMER_NOON_MS, 'Europe/Kyiv')).toEqual({
      date: '2027-07-01',
      minuteOfDay: 15 * 60,
    });
  });
});
