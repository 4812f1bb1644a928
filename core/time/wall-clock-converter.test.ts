import { expect, it } from 'vitest';
import { getUtcMidnightMs, MS_PER_MINUTE } from './calendar-date';
import { toWallClock } from './wall-clock';
import { createWallClockConverter } from './wall-clock-converter';

it.each([
  ['America/New_York', '2027-03-13'],
  ['America/Santiago', '2027-04-03'],
  ['Australia/Lord_Howe', '2027-10-01'],
  ['Pacific/Kiritimati', '2027-12-30'],
])('agrees with toWallClock in %s for three days from %s', (timezone, from) => {
  const instantsMs = Array.from(
    { length: 3 * 48 },
    (_, index) => getUtcMidnightMs(from) + index * 30 * MS_PER_MINUTE,
  );
  const expectedMs = instantsMs
    .map((instantMs) => toWallClock(instantMs, timezone))
    .map(
      ({ date, minuteOfDay }) =>
        getUtcMidnightMs(date) + minuteOfDay * MS_PER_MINUTE,
    );

  expect(instantsMs.map(createWallClockConverter(timezone))).toEqual(
    expectedMs,
  );
});
