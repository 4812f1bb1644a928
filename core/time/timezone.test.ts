import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  findFirstInstant,
  listInstantsAround,
  readWallClock,
  TRANSITION_DAYS,
} from '../test/timezone-oracle';
import { addDays } from './calendar-date';
import {
  getDateInterval,
  getUtcOffsetMs,
  isInGap,
  isValidTimezone,
  resolveZonedDay,
  toInstantMs,
} from './timezone';
import { toWallClock } from './wall-clock';

const RUN_OPTIONS = { seed: 20270314, numRuns: 1000 };

describe('isValidTimezone', () => {
  it.each(['UTC', 'Asia/Kolkata', 'America/Port-au-Prince', 'Etc/GMT+5'])(
    'accepts %s',
    (timezone) => {
      expect(isValidTimezone(timezone)).toBe(true);
    },
  );

  it.each(['', '+01:00', 'BST', 'New York', 'Europe/Atlantis', 'UTC\0'])(
    'refuses %j',
    (timezone) => {
      expect(isValidTimezone(timezone)).toBe(false);
    },
  );
});

describe('getUtcOffsetMs', () => {
  it.each([
    ['UTC', '2027-01-08T12:00:00.000Z', 0],
    ['Asia/Kathmandu', '2027-01-08T12:00:00.000Z', 345],
    ['America/St_Johns', '2027-01-08T12:00:00.000Z', -210],
    ['Etc/GMT+5', '2027-01-08T12:00:00.000Z', -300],
    ['America/New_York', '2027-03-14T06:59:59.999Z', -300],
    ['America/New_York', '2027-03-14T07:00:00.000Z', -240],
    ['America/New_York', '2027-11-07T05:59:59.999Z', -240],
    ['America/New_York', '2027-11-07T06:00:00.000Z', -300],
  ])('reads %s at %s as %i minutes', (timezone, timestamp, expectedMin) => {
    const offsetMs = getUtcOffsetMs(Date.parse(timestamp), timezone);

    expect(offsetMs).toBe(expectedMin * 60_000);
  });
});

describe('toWallClock', () => {
  it.each([
    ...TRANSITION_DAYS,
    // On these dates the transition is in the timezone of the test process.
    { timezone: 'Asia/Tokyo', date: '2027-03-14' },
    { timezone: 'Asia/Tokyo', date: '2027-10-03' },
  ])('agrees with Intl around $date in $timezone', ({ timezone, date }) => {
    const instants = listInstantsAround(date);

    expect(instants.map((instant) => toWallClock(instant, timezone))).toEqual(
      instants.map((instant) => readWallClock(instant, timezone)),
    );
  });

  it('agrees with Intl at any supported instant in any timezone', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: Date.UTC(2000, 0, 1), max: Date.UTC(2100, 0, 1) }),
        fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
        (instantMs, timezone) => {
          expect(toWallClock(instantMs, timezone)).toEqual(
            readWallClock(instantMs, timezone),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('agrees with getUtcOffsetMs at any supported minute in any timezone', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: Date.UTC(2000, 0, 1), max: Date.UTC(2100, 0, 1) }),
        fc.constantFrom(...Intl.supportedValuesOf('timeZone')),
        (instantMs, timezone) => {
          const minuteStartMs = instantMs - (instantMs % 60_000);

          const { date, minuteOfDay } = toWallClock(minuteStartMs, timezone);

          expect(Date.parse(date) + minuteOfDay * 60_000).toBe(
            minuteStartMs + getUtcOffsetMs(minuteStartMs, timezone),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });
});

describe('toInstantMs in New York', () => {
  it.each([
    ['the last minute before the gap', '2027-03-14', 119, '2027-03-14T06:59Z'],
    ['a skipped time to the gap end', '2027-03-14', 150, '2027-03-14T07:00Z'],
    ['a time after the gap', '2027-03-14', 181, '2027-03-14T07:01Z'],
    ['a repeated time to the first', '2027-11-07', 90, '2027-11-07T05:30Z'],
    ['the end of the repeated hour', '2027-11-07', 120, '2027-11-07T07:00Z'],
    [
      'minute 1440 to the next midnight',
      '2027-11-07',
      1440,
      '2027-11-08T05:00Z',
    ],
  ])('converts %s', (_name, date, minuteOfDay, expected) => {
    const day = resolveZonedDay(date, 'America/New_York');

    expect(toInstantMs(day, minuteOfDay)).toBe(Date.parse(expected));
  });
});

describe('isInGap', () => {
  it('covers 02:00 to 02:59 when New York moves its clocks forward', () => {
    const day = resolveZonedDay('2027-03-14', 'America/New_York');

    const skippedMinutes = [119, 120, 179, 180].filter((minuteOfDay) =>
      isInGap(day, minuteOfDay),
    );

    expect(skippedMinutes).toEqual([120, 179]);
  });
});

describe('resolveZonedDay', () => {
  const minutes = Array.from({ length: 289 }, (_, index) => index * 5);

  it.each(TRANSITION_DAYS)(
    'converts as Intl does within 2 days of $date in $timezone',
    ({ timezone, date: transitionDate }) => {
      for (const dayOffset of [-2, -1, 0, 1, 2]) {
        const date = addDays(transitionDate, dayOffset);
        const day = resolveZonedDay(date, timezone);

        const conversions = minutes.map((minute) => ({
          instantMs: toInstantMs(day, minute),
          isSkipped: isInGap(day, minute),
        }));

        expect(conversions).toEqual(
          minutes.map((minute) => findFirstInstant(timezone, date, minute)),
        );
      }
    },
  );
});

describe('getDateInterval', () => {
  it.each([
    ['Pacific/Kiritimati', '2027-06-07', '2027-06-06T10:00Z', 24],
    ['America/New_York', '2027-03-14', '2027-03-14T05:00Z', 23],
    ['America/New_York', '2027-11-07', '2027-11-07T04:00Z', 25],
    ['Australia/Lord_Howe', '2027-10-03', '2027-10-02T13:30Z', 23.5],
    ['America/Santiago', '2027-09-05', '2027-09-05T04:00Z', 23],
    // Samoa skipped this date when it crossed the date line.
    ['Pacific/Apia', '2011-12-30', '2011-12-30T10:00Z', 0],
  ])('in %s starts %s at %s for %d hours', (timezone, date, startAt, hours) => {
    const startMs = Date.parse(startAt);

    expect(getDateInterval(date, timezone)).toEqual({
      startMs,
      endMs: startMs + hours * 3_600_000,
    });
  });

  it('contains an instant exactly when Intl gives it that date', () => {
    fc.assert(
      fc.property(
        fc.constantFrom(...TRANSITION_DAYS),
        fc.integer({ min: -24 * 3_600_000, max: 48 * 3_600_000 }),
        ({ timezone, date }, offsetMs) => {
          const instantMs = Date.parse(date) + offsetMs;

          const { startMs, endMs } = getDateInterval(date, timezone);

          expect(startMs <= instantMs && instantMs < endMs).toBe(
            readWallClock(instantMs, timezone).date === date,
          );
        },
      ),
      RUN_OPTIONS,
    );
  });
});
