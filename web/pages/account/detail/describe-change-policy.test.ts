import { Formatter } from '@dayline/core';
import { expect, it } from 'vitest';
import { describeChangePolicy } from './describe-change-policy';

const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: true,
  timezone: 'America/Los_Angeles',
});

function describePolicy({
  status = 'confirmed',
  startAt = '2027-01-09T10:30:00-08:00',
  confirmMode = 'auto',
  timezoneName = null,
}) {
  return describeChangePolicy(
    {
      status,
      startAt,
      bookingSettings: { confirmMode, cancelCutoffHours: 12 },
    },
    { nowMs: Date.parse('2027-01-08T10:42:00-08:00'), formatter, timezoneName },
  );
}

it.each([
  ['2027-01-09T10:30:00-08:00', '22:30 today'],
  ['2027-01-10T10:30:00-08:00', '22:30 tomorrow'],
  ['2027-01-12T10:30:00-08:00', '22:30 on Mon, Jan 11'],
])(
  'words the deadline for a start at %s as "%s"',
  (startAt, expectedDeadline) => {
    expect(describePolicy({ startAt })).toBe(
      `You can change this booking until ${expectedDeadline}.`,
    );
  },
);

it("names a timezone that is not the viewer's", () => {
  expect(describePolicy({ timezoneName: 'Pacific Time' })).toContain(
    '22:30 Pacific Time today',
  );
});

it('offers only cancelling for a booking that the shop approved', () => {
  expect(describePolicy({ confirmMode: 'manual' })).toBe(
    'You can cancel until 22:30 today. For another time, message the shop.',
  );
});

it('refers to the shop after the deadline', () => {
  expect(describePolicy({ startAt: '2027-01-08T15:00:00-08:00' })).toContain(
    'too late',
  );
});

it('sets no deadline for a pending request', () => {
  expect(
    describePolicy({ status: 'pending', startAt: '2027-01-08T15:00:00-08:00' }),
  ).toContain('until the shop answers');
});
