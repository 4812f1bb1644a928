import {
  computeInsights,
  insightsQuerySchema,
  parseRequest,
  resolveInsightsRange,
  SCHEDULED_STATUSES,
} from '@dayline/core';
import { listCustomerBookings } from '../customers';

function listStarts(bookings) {
  return bookings.map(({ startAt }) => Date.parse(startAt));
}

function listBookedStaff(shop, bookings) {
  return shop.staff.flatMap(({ id, displayName, active }) => {
    const starts = listStarts(bookings.filter(({ staffId }) => staffId === id));
    if (starts.length === 0) return [];
    return {
      id,
      name: displayName,
      active,
      firstStartMs: Math.min(...starts),
      lastStartMs: Math.max(...starts),
    };
  });
}

function listVisitSpans(shop, bookingsInRange, { markedByMs = Infinity }) {
  const visits = bookingsInRange.filter(
    ({ status, endAt }) =>
      status === 'completed' && Date.parse(endAt) <= markedByMs,
  );
  return shop.customers.flatMap(({ id }) => {
    const allStarts = listStarts(listCustomerBookings(shop, id, 'completed'));
    const startsInRange = listStarts(
      visits.filter(({ customerProfileId }) => customerProfileId === id),
    );
    if (startsInRange.length === 0) return [];
    return [[Math.min(...allStarts), Math.max(...startsInRange)]];
  });
}

export const insightsRoutes = {
  'GET /shops/:id/insights': ({ server: { nowMs }, shop, query }) => {
    const request = parseRequest(insightsQuerySchema, query);
    const { timezone } = shop.profile;
    const range = resolveInsightsRange(request, timezone, nowMs);
    const bookings = shop.bookings
      .filter(({ status }) => SCHEDULED_STATUSES.includes(status))
      .map((booking) => ({ ...booking, startMs: Date.parse(booking.startAt) }));
    const bookingsInRange = bookings.filter(
      ({ startMs }) =>
        range.startsFromMs <= startMs && startMs < range.startsBeforeMs,
    );

    return computeInsights({
      ...request,
      range,
      nowMs,
      schedule: shop.getSchedule(),
      bookings: bookingsInRange,
      services: shop.services,
      staff: listBookedStaff(shop, bookings),
      visitSpans: listVisitSpans(shop, bookingsInRange, range),
    });
  },
};
