import {
  ApiError,
  assignStaff,
  assignStaffAtAnyTime,
  bookingQuerySchema,
  canActForStaff,
  changeStatusSchema,
  createBookingSchema,
  extractDigits,
  getBookingTerms,
  getOccupiedInterval,
  getRescheduledTerms,
  isActiveStatus,
  isOutsideWindow,
  isPhoneSearch,
  isTransitionAllowed,
  listBookableStaff,
  listConflictCauses,
  listConflicts,
  listSlotDays,
  parseRequest,
  rescheduleSchema,
  slotQuerySchema,
  toSinglePage,
  toWallClock,
  updateBookingSchema,
} from '@dayline/core';
import {
  addEvent,
  getPlacement,
  moveBooking,
  replaceConversation,
} from '../bookings';
import { linkCustomer } from '../customers';
import { slicePage } from '../pages';
import { getRow } from '../rows';
import { isUpcoming } from '../upcoming';

export function listVisibleBookings(shop) {
  return shop.bookings
    .filter(({ staffId }) => canActForStaff(shop.membership, staffId))
    .sort((first, second) => first.startAt.localeCompare(second.startAt));
}

export function toScheduledBooking(booking) {
  return { ...booking, startMs: Date.parse(booking.startAt) };
}

function getBookingWindow({ settings, server }) {
  return { ...settings, nowMs: server.nowMs };
}

function getSlotRuleInput(shop, request, movedBooking) {
  const service = getRow(shop.services, request.serviceId);
  const partySize = request.partySize ?? movedBooking?.partySize ?? 1;
  const terms = movedBooking
    ? getRescheduledTerms(movedBooking, service)
    : getBookingTerms(service, partySize);
  return {
    terms,
    partySize,
    schedule: shop.getSchedule(),
    slotStepMin: shop.settings.slotStepMin,
    service: { ...service, ...terms },
    staffIds: listBookableStaff(service, shop.staff)
      .map(({ id }) => id)
      .filter((id) => canActForStaff(shop.membership, id))
      .filter((id) => !request.staffId || id === request.staffId),
    bookings: shop.bookings
      .filter((booking) => booking !== movedBooking)
      .map(toScheduledBooking),
  };
}

/** Returns the terms and the staff member for `request.startAt`, or refuses that start. */
function claimSlot(shop, request, movedBooking?) {
  const startMs = Date.parse(request.startAt);
  const input = getSlotRuleInput(shop, request, movedBooking);
  const staffId = request.overrideHours
    ? assignStaffAtAnyTime(input, startMs)
    : assignStaff(input, startMs);
  if (!staffId) throw new ApiError('slot_taken', 'startAt is not offered');
  if (
    isOutsideWindow(startMs, getBookingWindow(shop)) &&
    !request.overrideWindow
  ) {
    throw new ApiError('outside_window', 'startAt needs overrideWindow');
  }
  const overriddenConflicts = listConflictCauses(
    input.schedule,
    staffId,
    getOccupiedInterval(startMs, input.terms),
  );
  return { terms: input.terms, staffId, overriddenConflicts };
}

function matchesSearch(booking, searchText) {
  return isPhoneSearch(searchText)
    ? extractDigits(booking.customerPhone ?? '').includes(
        extractDigits(searchText),
      )
    : booking.customerName.toLowerCase().includes(searchText.toLowerCase());
}

function matchesQuery(booking, query, shop) {
  const { timezone } = shop.profile;
  const { date } = toWallClock(Date.parse(booking.startAt), timezone);
  return (
    (!query.status || query.status.includes(booking.status)) &&
    (!query.staffId || query.staffId === booking.staffId) &&
    (!query.serviceId || query.serviceId === booking.serviceId) &&
    (!query.customerProfileId ||
      query.customerProfileId === booking.customerProfileId) &&
    (!query.from || query.from <= date) &&
    (!query.to || date <= query.to) &&
    (!query.upcoming || isUpcoming(shop, booking)) &&
    (!query.ended || Date.parse(booking.endAt) <= shop.server.nowMs) &&
    matchesSearch(booking, query.q ?? '')
  );
}

export const bookingRoutes = {
  'GET /shops/:id/slots': ({ shop, query }) => {
    const request = parseRequest(slotQuerySchema, query);
    const movedBooking = shop.bookings.find(
      ({ id }) => id === request.excludeBookingId,
    );
    const range = { ...request, bookingWindow: getBookingWindow(shop) };
    return {
      days: listSlotDays(getSlotRuleInput(shop, request, movedBooking), range),
    };
  },

  'GET /shops/:id/bookings': ({ shop, query }) => {
    const request = parseRequest(bookingQuerySchema, query);
    const matches = listVisibleBookings(shop).filter((booking) =>
      matchesQuery(booking, request, shop),
    );
    if (request.order === 'desc') matches.reverse();
    return slicePage(
      matches.map((booking) =>
        request.includeEvents ? booking : { ...booking, events: undefined },
      ),
      request,
    );
  },

  'POST /shops/:id/bookings': ({ shop, body }) => {
    const request = parseRequest(createBookingSchema, body);
    if (request.customerProfileId)
      getRow(shop.customers, request.customerProfileId);
    const { staffId, overriddenConflicts } = claimSlot(shop, request);
    const isWalkIn = request.customerName === '';
    return shop.addBooking({
      ...request,
      staffId,
      overriddenConflicts,
      isWalkIn,
    });
  },

  'GET /shops/:id/bookings/:id': ({ shop, id }) =>
    getRow(listVisibleBookings(shop), id),

  'PATCH /shops/:id/bookings/:id': ({ shop, id, body }) => {
    const booking = getRow(shop.bookings, id);
    const previousEmail = booking.customerEmail;
    Object.assign(booking, parseRequest(updateBookingSchema, body));
    if (booking.isWalkIn && booking.customerName) {
      booking.isWalkIn = false;
      linkCustomer(shop, booking);
    }
    if (booking.customerEmail !== previousEmail)
      replaceConversation(shop, booking);
    return booking;
  },

  'POST /shops/:id/bookings/:id/status': ({ server, shop, id, body }) => {
    const { status: toStatus, reason } = parseRequest(changeStatusSchema, body);
    const booking = getRow(shop.bookings, id);
    const fromStatus = booking.status;
    const startMs = Date.parse(booking.startAt);
    if (
      !isTransitionAllowed({
        fromStatus,
        toStatus,
        startMs,
        nowMs: server.nowMs,
      })
    ) {
      throw new ApiError(
        'invalid_transition',
        `${fromStatus} cannot become ${toStatus}`,
      );
    }
    Object.assign(booking, { status: toStatus, statusReason: reason || null });
    addEvent(shop, booking, { fromStatus });
    return booking;
  },

  'POST /shops/:id/bookings/:id/reschedule': ({ shop, id, body }) => {
    const booking = getRow(shop.bookings, id);
    if (!isActiveStatus(booking.status)) {
      throw new ApiError('invalid_transition', `${booking.status} is final`);
    }
    const request = {
      serviceId: booking.serviceId,
      staffId: booking.staffId,
      ...parseRequest(rescheduleSchema, body),
    };
    const { terms, staffId, overriddenConflicts } = claimSlot(
      shop,
      request,
      booking,
    );
    moveBooking(shop, booking, {
      ...getPlacement(shop, terms, staffId, request.startAt),
      overriddenConflicts,
    });
    return booking;
  },

  'GET /shops/:id/booking-conflicts': ({ server, shop }) => {
    const upcomingBookings = listVisibleBookings(shop)
      .filter(({ status }) => isActiveStatus(status))
      .filter(({ endAt }) => Date.parse(endAt) > server.nowMs)
      .map(toScheduledBooking);
    const conflicts = listConflicts(shop.getSchedule(), upcomingBookings);
    return toSinglePage(conflicts.map(({ id }) => getRow(shop.bookings, id)));
  },
};
