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
import {
  findBookingDetail,
  selectDetailFields,
} from '../../models/bookings/details';
import type {
  BookingFilter,
  CustomerSearch,
} from '../../models/bookings/filter';
import type { ShopContext } from '../context';
import { loadPage, timeSortKeySchema } from '../paging';
import { getVisibleStaffIds, requireVisibleBooking } from './visibility';

export async function getBookingDetail(
  { database, shop, membership }: ShopContext,
  bookingId: string,
): Promise<BookingDetail> {
  const scope = { shopId: shop.id, staffIds: getVisibleStaffIds(membership) };
  const booking = await findBookingDetail(database, scope, bookingId);
  return requireVisibleBooking(membership, bookingId, booking);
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
): Promise<Booking[]> {
  const rows = await selectDetailFields(
    database,
    { shopId: shop.id, staffIds: getVisibleStaffIds(membership) },
    bookings.map(({ id }) => id),
  );
  const rowById = new Map(rows.map((row) => [row.id, row]));
  return bookings.map((booking) => ({
    ...booking,
    ...rowById.get(booking.id),
  }));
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
    ended,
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
    ...toDateFilter({ from, to }, timezone),
    endsByMs: ended ? clock.getNowMs() : undefined,
    upcomingAtMs: upcoming ? clock.getNowMs() : undefined,
    search: q ? toCustomerSearch(q, shop, includesHistory) : undefined,
  };
}

export function toDateFilter(
  { from, to }: Pick<BookingQuery, 'from' | 'to'>,
  timezone: string,
): BookingFilter {
  return {
    startsFromMs: from ? getDateInterval(from, timezone).startMs : undefined,
    startsBeforeMs: to ? getDateInterval(to, timezone).endMs : undefined,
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
