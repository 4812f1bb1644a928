/** The seed bypasses the server's checks, so these tests hold its rows to core's rules. */
import {
  addDays,
  assignStaff,
  assignStaffAtAnyTime,
  isOccupyingStatus,
  isOutsideWindow,
  isTransitionAllowed,
  listConflicts,
  requiresReason,
} from '@dayline/core';
import { beforeAll, describe, expect, it } from 'vitest';
import { loadSeededSalon } from '../test/seeded-salon';

const CLOCKS = [
  {
    name: 'on a Friday morning',
    now: '2027-01-08T10:42:00-08:00',
    timezone: 'America/Los_Angeles',
  },
  {
    name: 'at midnight on the Sunday when daylight saving starts',
    now: '2027-03-14T00:00:00-05:00',
    timezone: 'America/New_York',
  },
  {
    name: 'late on the Saturday before daylight saving ends',
    now: '2027-04-03T23:59:00+11:00',
    timezone: 'Australia/Lord_Howe',
  },
];

function isAcceptedBySlotRule(salon, booking) {
  const input = {
    schedule: salon,
    slotStepMin: salon.settings.slotStepMin,
    service: salon.services.find(({ id }) => id === booking.serviceId),
    staffIds: [booking.staffId],
    partySize: booking.partySize,
    bookings: salon.bookings.filter(
      (other) => other.date === booking.date && other !== booking,
    ),
  };
  const assign = booking.isWalkIn ? assignStaffAtAnyTime : assignStaff;
  return assign(input, booking.startMs) === booking.staffId;
}

function hasAllowedMoves({ events, startMs }) {
  return events.slice(1).every((event, previousIndex) => {
    if (event.fromStatus !== events[previousIndex].toStatus) return false;
    const isReschedule = event.toStartAt !== null;
    const nowMs = Date.parse(event.at);
    return isReschedule || isTransitionAllowed({ ...event, startMs, nowMs });
  });
}

function hasAscendingEvents({ events }) {
  return events
    .slice(1)
    .every((event, previousIndex) => event.at > events[previousIndex].at);
}

describe.each(CLOCKS)('a seed $name', ({ now, timezone }) => {
  let salon;

  beforeAll(async () => {
    salon = await loadSeededSalon({ now, timezone });
  });

  function listViolations(isValid) {
    return salon.bookings.filter((booking) => !isValid(booking));
  }

  it('books every staff member today', () => {
    const staffIds = salon.bookings
      .filter((booking) => booking.date === salon.today)
      .map((booking) => booking.staffId);

    expect(new Set(staffIds).size).toBe(4);
  });

  it('has a day off in the next two weeks', () => {
    const { today, daysOff } = salon;

    expect(daysOff[0].startDate).toSatisfy(
      (date) => today < date && date <= addDays(today, 14),
    );
  });

  it('obeys the slot rule in every occupying booking', () => {
    const violations = listViolations(
      (booking) =>
        !isOccupyingStatus(booking.status) ||
        isAcceptedBySlotRule(salon, booking),
    );

    expect(violations).toEqual([]);
  });

  it('has no booking that conflicts with the schedule', () => {
    expect(listConflicts(salon.schedule, salon.bookings)).toEqual([]);
  });

  it('books a service only with staff who perform it', () => {
    const violations = listViolations(({ serviceId, staffId }) =>
      salon.services.some(
        ({ id, staffIds }) => id === serviceId && staffIds.includes(staffId),
      ),
    );

    expect(violations).toEqual([]);
  });

  it('creates every booking but a walk-in inside the booking window', () => {
    const violations = listViolations(({ startMs, events, isWalkIn }) => {
      const nowMs = Date.parse(events[0].at);
      return (
        isWalkIn || !isOutsideWindow(startMs, { ...salon.settings, nowMs })
      );
    });

    expect(violations).toEqual([]);
  });

  it('logs only the status moves that core allows at their time', () => {
    expect(listViolations(hasAllowedMoves)).toEqual([]);
  });

  it('logs events in ascending time', () => {
    expect(listViolations(hasAscendingEvents)).toEqual([]);
  });

  it('logs no event in the future', () => {
    const violations = listViolations(({ events }) =>
      events.every((event) => Date.parse(event.at) <= Date.parse(now)),
    );

    expect(violations).toEqual([]);
  });

  it("ends each history in its booking's status", () => {
    const violations = listViolations(
      ({ events, status }) => events.at(-1).toStatus === status,
    );

    expect(violations).toEqual([]);
  });

  it('reviews only completed bookings, after their end', () => {
    const violations = listViolations(({ id, status, endAt }) =>
      salon.reviews
        .filter((review) => review.bookingId === id)
        .every((review) => status === 'completed' && review.createdAt > endAt),
    );

    expect(violations).toEqual([]);
  });

  it('dates no review or reply in the future', () => {
    const futureReviews = salon.reviews.filter(
      ({ createdAt, repliedAt }) =>
        Date.parse(repliedAt ?? createdAt) > Date.parse(now),
    );

    expect(futureReviews).toEqual([]);
  });

  it('gives a reason for each status that requires one', () => {
    const violations = listViolations(
      ({ status, statusReason }) => !requiresReason(status) || statusReason,
    );

    expect(violations).toEqual([]);
  });
});
