import {
  listCoverGroups,
  parseRequest,
  proposeCover,
  reassignmentQuerySchema,
  reassignmentSchema,
  requireValidCover,
  toWallClock,
} from '@dayline/core';
import { moveBooking } from '../bookings';
import { getRow } from '../rows';
import { listVisibleBookings, toScheduledBooking } from './booking';
import { isUpcoming } from '../upcoming';

function getRuleInput(shop, coveredBookings) {
  return {
    schedule: shop.getSchedule(),
    services: shop.services,
    staff: shop.staff,
    bookings: shop.bookings
      .filter((booking) => !coveredBookings.includes(booking))
      .map(toScheduledBooking),
  };
}

export const reassignmentRoutes = {
  'GET /shops/:id/reassignments': ({ shop, query }) => {
    const { staffId, from, to } = parseRequest(reassignmentQuerySchema, query);
    const bookings = listVisibleBookings(shop).filter((booking) => {
      const startMs = Date.parse(booking.startAt);
      const { date } = toWallClock(startMs, shop.profile.timezone);
      const isInRange = from <= date && date <= to;
      return (
        booking.staffId === staffId && isInRange && isUpcoming(shop, booking)
      );
    });
    const input = getRuleInput(shop, bookings);
    const groups = listCoverGroups(input, bookings);
    const assignments = proposeCover(input, groups);
    return { assignments, groups, isTruncated: false };
  },

  'POST /shops/:id/reassignments': ({ shop, body }) => {
    const { assignments } = parseRequest(reassignmentSchema, body);
    const moves = assignments
      .map(({ bookingId, staffId }) => ({
        booking: getRow(shop.bookings, bookingId),
        staffId,
      }))
      .filter(({ booking, staffId }) => staffId && staffId !== booking.staffId);
    const bookings = moves.map(({ booking }) => booking);
    requireValidCover(
      getRuleInput(shop, bookings),
      moves.map(({ booking, staffId }) => ({
        before: booking,
        after: { ...booking, staffId },
      })),
    );
    for (const { booking, staffId } of moves) {
      const staffName = getRow(shop.staff, staffId).displayName;
      moveBooking(shop, booking, { staffId, staffName });
    }
  },
};
