import { DEFAULT_BOOKING_SETTINGS, Formatter } from '@dayline/core';
import {
  describeCutoff,
  describeSlotStep,
  describeWindow,
  formatPeriod,
} from './describe-settings';

it.each([
  [1, '1 minute'],
  [60, '1 hour'],
  [90, '1 hour 30 minutes'],
  [1440, '24 hours'],
  [2880, '2 days'],
  [3000, '50 hours'],
])('formats %i minutes as %s', (periodMin, expected) => {
  expect(formatPeriod(periodMin)).toBe(expected);
});

it('words a window with no lead time', () => {
  expect(describeWindow({ leadTimeMin: 0, advanceDays: 1 })).toBe(
    'Customers can book at the last minute, and up to 1 day ahead.',
  );
});

it("lists example start times on the viewer's clock", () => {
  const formatter = new Formatter({
    locale: 'en-US',
    uses24HourClock: true,
    timezone: 'UTC',
  });

  expect(describeSlotStep({ slotStepMin: 30 }, formatter)).toContain(
    '09:00, 09:30, 10:00',
  );
});

it.each([
  [{}, 'cancel or reschedule a booking until 24 hours before it starts.'],
  [{ cancelCutoffHours: 0 }, 'a booking until it starts.'],
  [{ confirmMode: 'manual' }, 'or to reschedule, they have to message you.'],
])('words the cutoff for %j', (changes, expected) => {
  expect(describeCutoff({ ...DEFAULT_BOOKING_SETTINGS, ...changes })).toContain(
    expected,
  );
});
