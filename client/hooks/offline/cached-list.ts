import {
  addDays,
  extractDigits,
  getNameKey,
  getPhoneSearchDigits,
  isPhoneSearch,
  type Booking,
  type BookingQuery,
  type DateRange,
} from '@dayline/core';
import { compareBookings } from '../data/bookings/day-bookings';

export interface BookingSnapshot {
  bookings: Booking[];
  dataUpdatedAt: number;
}

export interface CachedList extends BookingSnapshot {
  /** The dates that the list covers if the query has others too; null for a complete list. */
  partialRange: DateRange | null;
}

interface BookingCache {
  today: string;
  /** Consecutive, starting with `today`. */
  days: BookingSnapshot[];
  /** Every pending booking. */
  requests: BookingSnapshot | undefined;
}

/** Filters and sorts `cache` as the server would. Returns undefined if it has none of the dates of `query`. */
export function selectCachedList(
  cache: BookingCache,
  query: Partial<BookingQuery>,
  countryCode: string | null,
): CachedList | undefined {
  const list =
    cache.requests && isRequestQuery(query)
      ? { ...cache.requests, partialRange: null }
      : joinDays(cache, query);
  if (!list) return undefined;

  const { status: statuses = [], staffId, q: searchText, order } = query;
  const bookings = list.bookings
    .filter(({ status }) => statuses.length === 0 || statuses.includes(status))
    .filter((booking) => !staffId || booking.staffId === staffId)
    .filter(createSearchPredicate(searchText, countryCode))
    .sort(compareBookings);
  if (order === 'desc') bookings.reverse();
  return { ...list, bookings };
}

/** Appends the rest of `cachedList` to `loadedPages`. Returns undefined if it adds nothing, or starts later than `query`. */
export function extendLoadedPages(
  loadedPages: BookingSnapshot,
  cachedList: CachedList,
  query: Partial<BookingQuery>,
): CachedList | undefined {
  const { partialRange } = cachedList;
  const lastBooking = loadedPages.bookings.at(-1);
  const startsLater = partialRange !== null && partialRange.from !== query.from;
  if (!lastBooking || startsLater) return undefined;

  const loadedIds = new Set(loadedPages.bookings.map(({ id }) => id));
  const laterBookings = cachedList.bookings.filter(
    (booking) =>
      !loadedIds.has(booking.id) && compareBookings(booking, lastBooking) > 0,
  );
  if (laterBookings.length === 0) return undefined;
  return {
    bookings: [...loadedPages.bookings, ...laterBookings],
    dataUpdatedAt: Math.min(
      loadedPages.dataUpdatedAt,
      cachedList.dataUpdatedAt,
    ),
    partialRange,
  };
}

function isRequestQuery({ status, from, to }: Partial<BookingQuery>): boolean {
  return status?.length === 1 && status[0] === 'pending' && !from && !to;
}

function joinDays(
  { today, days }: BookingCache,
  { from, to }: Partial<BookingQuery>,
): CachedList | undefined {
  const selectedDays = days
    .map((day, index) => ({ ...day, date: addDays(today, index) }))
    .filter(({ date }) => (!from || from <= date) && (!to || date <= to));
  const firstDate = selectedDays[0]?.date;
  const lastDate = selectedDays.at(-1)?.date;
  if (!firstDate || !lastDate) return undefined;

  // A booking that moved between two requests is in both days, and keeps its later entry.
  const bookingById = new Map(
    selectedDays
      .sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt)
      .flatMap((day) => day.bookings)
      .map((booking) => [booking.id, booking]),
  );
  const isComplete = firstDate === from && lastDate === to;
  return {
    bookings: [...bookingById.values()],
    dataUpdatedAt: Math.min(...selectedDays.map((day) => day.dataUpdatedAt)),
    partialRange: isComplete ? null : { from: firstDate, to: lastDate },
  };
}

function createSearchPredicate(
  searchText: string | undefined,
  countryCode: string | null,
): (booking: Booking) => boolean {
  if (!searchText) return () => true;
  const name = getNameKey(searchText);
  const digits = isPhoneSearch(searchText)
    ? getPhoneSearchDigits(searchText, countryCode)
    : null;
  return ({ customerName, customerPhone }) =>
    getNameKey(customerName).includes(name) ||
    (digits !== null && extractDigits(customerPhone ?? '').includes(digits));
}
