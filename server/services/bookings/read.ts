import {
  getDateInterval,
  getPhoneSearchDigits,
  isPhoneSearch,
  type Booking,
  type BookingDetail,
  type BookingQuery,
  type List,
  type Shop,
} from '@dayline/core';
import { selectBookings } from '../../models/bookings/bookings';
import { selectBookingEvents } from '../../models/bookings/events';
import type {
  BookingFilter,
  CustomerSearch,
} from '../../models/bookings/filter';
import type { ShopContext } from '../context';
import { loadPage, timeSortKeySchema } from '../paging';
import { getVisibleStaffIds, requireBooking } from './visibility';

export async function getBookingDetail(
  context: ShopContext,
  bookingId: string,
): Promise<BookingDetail> {
  const { database, shop } = context;
  const booking = await requireBooking(context, bookingId);
  const events = await selectBookingEvents(database, shop.id, [booking.id]);
  return { ...booking, events };
}

export async function listBookings(
  context: ShopContext,
  query: BookingQuery,
): Promise<List<Booking>> {
  const { database, shop } = context;
  const { order = 'asc' } = query;
  const filter = toFilter(context, query);
  const { items, nextCursor } = await loadPage(query, {
    sortKeySchema: timeSortKeySchema,
    selectItems: (page) =>
      selectBookings(database, shop.id, filter, { ...page, order }),
    getSortKey: ({ startAt, id }) => [startAt, id],
  });
  return {
    items: query.includeEvents ? await addEvents(context, items) : items,
    nextCursor,
  };
}

async function addEvents(
  { database, shop }: ShopContext,
  bookings: Booking[],
): Promise<BookingDetail[]> {
  const detailById = new Map<string, BookingDetail>(
    bookings.map((booking) => [booking.id, { ...booking, events: [] }]),
  );
  const bookingIds = [...detailById.keys()];
  const events = await selectBookingEvents(database, shop.id, bookingIds);
  for (const event of events) {
    detailById.get(event.bookingId)?.events.push(event);
  }
  return [...detailById.values()];
}

function toFilter(
  { shop, membership, clock }: ShopContext,
  { staffId, serviceId, status, from, to, upcoming, q }: BookingQuery,
): BookingFilter {
  const { timezone } = shop;
  const includesHistory =
    !from || getDateInterval(from, timezone).endMs <= clock.getNowMs();
  return {
    staffIds: getVisibleStaffIds(membership, staffId),
    serviceId,
    statuses: status,
    startsFromMs: from ? getDateInterval(from, timezone).startMs : undefined,
    startsBeforeMs: to ? getDateInterval(to, timezone).endMs : undefined,
    upcomingAtMs: upcoming ? clock.getNowMs() : undefined,
    search: q ? toCustomerSearch(q, shop, includesHistory) : undefined,
  };
}

function toCustomerSearch(
  searchText: string,
  shop: Shop,
  usesIndex: boolean,
): CustomerSearch {
  const phoneDigits = isPhoneSearch(searchText)
    ? getPhoneSearchDigits(searchText, shop.countryCode)
    : undefined;
  return { name: searchText, phoneDigits, usesIndex };
}
