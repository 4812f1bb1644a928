import {
  computeInsights,
  insightsQuerySchema,
  parseRequest,
  SCHEDULED_STATUSES,
  toWallClock,
} from '@dayline/core';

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

function listVisitSpans(shop, isInRange) {
  return shop.customers.flatMap(({ id }) => {
    const starts = listStarts(shop.listCustomerBookings(id, 'completed'));
    if (!starts.some(isInRange)) return [];
    return [[Math.min(...starts), Math.max(...starts.filter(isInRange))]];
  });
}

export const insightsRoutes = {
  'GET /shops/:id/insights': ({ shop, query }) => {
    const { from, to } = parseRequest(insightsQuerySchema, query);
    const { timezone } = shop.profile;
    const bookings = shop.bookings
      .filter(({ status }) => SCHEDULED_STATUSES.includes(status))
      .map((booking) => ({ ...booking, startMs: Date.parse(booking.startAt) }));

    function isInRange(startMs) {
      const { date } = toWallClock(startMs, timezone);
      return from <= date && date <= to;
    }

    return computeInsights({
      from,
      to,
      schedule: { timezone, hours: shop.hours, daysOff: shop.daysOff },
      bookings: bookings.filter(({ startMs }) => isInRange(startMs)),
      services: shop.services,
      staff: listBookedStaff(shop, bookings),
      visitSpans: listVisitSpans(shop, isInRange),
    });
  },
};
