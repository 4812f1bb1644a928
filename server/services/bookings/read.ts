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
import { selectCustomerSummaries } from '../../models/customers/summaries';
import { getOnlyRow } from '../../models/database';
import type { ShopContext } from '../context';
import { loadPage, timeSortKeySchema } from '../paging';
import { getVisibleStaffIds, requireBooking } from './visibility';

export async function getBookingDetail(
  context: ShopContext,
  bookingId: string,
): Promise<BookingDetail> {
  const booking = await requireBooking(context, bookingId);
  return addDetails(context, [booking]).then(getOnlyRow);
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
    items: query.includeEvents ? await addDetails(context, items) : items,
    nextCursor,
  };
}

async function addDetails(
  { database, shop, membership }: ShopContext,
  bookings: Booking[],
): Promise<BookingDetail[]> {
  const detailById = new Map<string, BookingDetail>(
    bookings.map((booking) => [
      booking.id,
      { ...booking, events: [], customerSummary: null },
    ]),
  );
  const bookingIds = [...detailById.keys()];
  const events = await selectBookingEvents(database, shop.id, bookingIds);
  for (const event of events) {
    detailById.get(event.bookingId)?.events.push(event);
  }
  const summaries = await selectCustomerSummaries(
    database,
    bookingIds,
    getVisibleStaffIds(membership),
  );
  for (const { bookingId, summary } of summaries) {
    const detail = detailById.get(bookingId);
    if (detail) detail.customerSummary = summary;
  }
  return [...detailById.values()];
}

function toFilter(
  { shop, membership, clock }: ShopContext,
  {
    staffId,
    serviceId,
    customerProfileId,
    status,
    from,
    to,
    upcoming,
    q,
  }: BookingQuery,
): BookingFilter {
  const { timezone } = shop;
  const includesHistory =
    !from || getDateInterval(from, timezone).endMs <= clock.getNowMs();
  return {
    staffIds: getVisibleStaffIds(membership, staffId),
    serviceId,
    customerProfileId,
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
