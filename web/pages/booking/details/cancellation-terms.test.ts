import { Formatter } from '@dayline/core';
import { expect, it } from 'vitest';
import { describeCancellation } from './cancellation-terms';

const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: true,
  timezone: 'America/Los_Angeles',
});

it.each([
  ['auto', 24, 'Cancel or reschedule online until 10:00 on Sunday, Jan 10.'],
  ['manual', 24, 'Cancel online until 10:00 on Sunday, Jan 10.'],
  [
    'auto',
    96,
    'This is less than 96 hours away, so to cancel or move it, message the shop.',
  ],
  [
    'manual',
    96,
    "This is less than 96 hours away, so to cancel or move it once it's confirmed, message the shop.",
  ],
])(
  'words confirmMode %s with a cutoff of %i hours',
  (confirmMode, cancelCutoffHours, expected) => {
    const terms = {
      confirmMode,
      cancelCutoffHours,
      startAt: '2027-01-11T18:00:00.000Z',
      nowMs: Date.parse('2027-01-08T18:00:00.000Z'),
    };

    expect(describeCancellation(terms, formatter)).toBe(expected);
  },
);
