import { describe, expect, it } from 'vitest';
import { BOOKING_STATUSES, isActiveStatus } from '../booking-status';
import {
  getCancelRefusal,
  getChangeDeadlineMs,
  getRescheduleRefusal,
} from './customer-changes';

const START_AT = '2030-06-04T14:00:00.000Z';
const START_MS = Date.parse(START_AT);
const DEADLINE_MS = Date.parse('2030-06-03T14:00:00.000Z');

function createBooking(status, settings = {}) {
  return {
    status,
    startAt: START_AT,
    bookingSettings: {
      cancelCutoffHours: 24,
      confirmMode: 'auto',
      ...settings,
    },
  };
}

it('puts the deadline cancelCutoffHours before the start', () => {
  expect(getChangeDeadlineMs(START_AT, 24)).toBe(DEADLINE_MS);
});

describe.each([
  ['getCancelRefusal', getCancelRefusal],
  ['getRescheduleRefusal', getRescheduleRefusal],
])('%s', (_, getRefusal) => {
  it('allows a confirmed booking at the deadline', () => {
    expect(getRefusal(createBooking('confirmed'), DEADLINE_MS)).toBeNull();
  });

  it('refuses a confirmed booking after the deadline', () => {
    expect(getRefusal(createBooking('confirmed'), DEADLINE_MS + 1)).toBe(
      'cutoff_passed',
    );
  });

  it('refuses a booking that has started when cancelCutoffHours is 0', () => {
    const booking = createBooking('confirmed', { cancelCutoffHours: 0 });

    expect(getRefusal(booking, START_MS + 1)).toBe('cutoff_passed');
  });

  it('allows a pending request even after its start', () => {
    const booking = createBooking('pending', { confirmMode: 'manual' });

    expect(getRefusal(booking, START_MS + 1)).toBeNull();
  });

  it.each(BOOKING_STATUSES.filter((status) => !isActiveStatus(status)))(
    'refuses status %s',
    (status) => {
      expect(getRefusal(createBooking(status), DEADLINE_MS)).toBe(
        'invalid_transition',
      );
    },
  );
});

describe('a confirmed booking in manual mode', () => {
  const booking = createBooking('confirmed', { confirmMode: 'manual' });

  it('can be cancelled', () => {
    expect(getCancelRefusal(booking, DEADLINE_MS)).toBeNull();
  });

  it('cannot be rescheduled', () => {
    expect(getRescheduleRefusal(booking, DEADLINE_MS)).toBe(
      'booking_not_allowed',
    );
  });
});
