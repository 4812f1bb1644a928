import { describe, expect, it } from 'vitest';
import {
  BOOKING_STATUSES,
  isActiveStatus,
  isOccupyingStatus,
  isOverdue,
  isTransitionAllowed,
  isUpcoming,
  requiresReason,
} from './booking-status';

const START_MS = Date.parse('2027-06-07T10:00:00.000Z');

function listNextStatuses(fromStatus, nowMs) {
  return BOOKING_STATUSES.filter((toStatus) =>
    isTransitionAllowed({ fromStatus, toStatus, startMs: START_MS, nowMs }),
  );
}

describe('isTransitionAllowed', () => {
  it.each([
    ['before', START_MS - 1],
    ['after', START_MS + 1],
  ])('lets a request be answered or withdrawn %s its start', (_name, nowMs) => {
    expect(listNextStatuses('pending', nowMs)).toEqual([
      'confirmed',
      'declined',
      'cancelled_by_customer',
    ]);
  });

  it('only cancels a confirmed booking before its start', () => {
    expect(listNextStatuses('confirmed', START_MS - 1)).toEqual([
      'cancelled_by_shop',
      'cancelled_by_customer',
    ]);
  });

  it('adds completed and no_show at the start', () => {
    expect(listNextStatuses('confirmed', START_MS)).toEqual([
      'cancelled_by_shop',
      'cancelled_by_customer',
      'completed',
      'no_show',
    ]);
  });

  it.each([
    'declined',
    'cancelled_by_shop',
    'cancelled_by_customer',
    'completed',
    'no_show',
  ])('treats %s as final', (status) => {
    expect(listNextStatuses(status, START_MS + 1)).toEqual([]);
  });
});

it('requires a reason only when the shop declines or cancels', () => {
  expect(BOOKING_STATUSES.filter(requiresReason)).toEqual([
    'declined',
    'cancelled_by_shop',
  ]);
});

it('counts only pending and confirmed as active', () => {
  expect(BOOKING_STATUSES.filter(isActiveStatus)).toEqual([
    'pending',
    'confirmed',
  ]);
});

it('keeps the time of active and completed bookings occupied', () => {
  expect(BOOKING_STATUSES.filter(isOccupyingStatus)).toEqual([
    'pending',
    'confirmed',
    'completed',
  ]);
});

it.each([
  ['confirmed', '10:59:59.999', true],
  ['confirmed', '11:00:00.000', false],
  ['completed', '10:30:00.000', false],
])(
  'counts a %s booking until 11:00 as upcoming at %s: %s',
  (status, time, expected) => {
    const booking = { status, endAt: '2027-06-07T11:00:00.000Z' };

    expect(isUpcoming(booking, Date.parse(`2027-06-07T${time}Z`))).toBe(
      expected,
    );
  },
);

it.each([
  ['pending', -1, false],
  ['pending', 0, true],
  ['confirmed', 0, false],
])(
  'counts a %s booking %d ms after its start as overdue: %s',
  (status, elapsedMs, expected) => {
    const booking = { status, startAt: new Date(START_MS).toISOString() };

    expect(isOverdue(booking, START_MS + elapsedMs)).toBe(expected);
  },
);
