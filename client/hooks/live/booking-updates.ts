import {
  canActForStaff,
  hasErrorCode,
  toWallClock,
  type BookingDetail,
  type List,
  type Shop,
} from '@dayline/core';
import type { Query, QueryClient } from '@tanstack/react-query';
import { findCachedMembership } from '@/services/cached-memberships';
import { isOfflineKey } from '@/services/offline/entries';
import { FUTURE_DAY_COUNT } from '@/services/offline/retention';
import {
  isIdleBackgroundQuery,
  patchQueries,
  refreshQueries,
} from '@/services/query-client';
import { getKeyName, getShopKey } from '@/services/query-keys';
import type { Runtime } from '@/services/runtime';
import {
  cacheDayBooking,
  removeDayBooking,
} from '../data/bookings/day-bookings';

/** The queries that hold bookings, or figures that follow from them. */
const BOOKING_QUERY_NAMES = new Set<unknown>([
  'booking',
  'booking-conflicts',
  'booking-pages',
  'cover-proposal',
  'customers',
  'day-bookings',
  'insights',
  'requests',
  'slots',
]);

/** Refetches the shop's bookings that are on screen, and applies `bookingIds` to its stored days. */
export async function refreshBookings(
  runtime: Runtime,
  shopId: string,
  bookingIds: string[],
): Promise<void> {
  const { queryClient } = runtime;
  const queryKey = getShopKey(shopId);
  // From here on, a request per stored day is fewer than a request per booking.
  if (bookingIds.length > FUTURE_DAY_COUNT) {
    return refreshQueries(queryClient, { queryKey, predicate: isBookingQuery });
  }
  await Promise.all([
    refreshQueries(queryClient, {
      queryKey,
      predicate: (query) =>
        isBookingQuery(query) && !isIdleBackgroundQuery(query),
    }),
    ...bookingIds.map((id) => updateStoredDays(runtime, shopId, id)),
  ]);
}

async function updateStoredDays(
  { api, queryClient }: Runtime,
  shopId: string,
  bookingId: string,
): Promise<void> {
  const shop = queryClient.getQueryData<Shop>(getShopKey(shopId, 'profile'));
  if (!shop) return;
  try {
    const booking = await api.getBooking(shopId, bookingId);
    // The role may have changed while the request was in flight.
    const membership = findCachedMembership(queryClient, shopId);
    if (!membership || !canActForStaff(membership, booking.staffId)) return;
    const { date } = toWallClock(Date.parse(booking.startAt), shop.timezone);
    cacheDayBooking(queryClient, booking, date);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) {
      eraseBooking(queryClient, shopId, bookingId);
    } else {
      // Unlike this request, a query that fails is repeated.
      const queryKey = getShopKey(shopId, 'day-bookings');
      await refreshQueries(queryClient, { queryKey });
    }
  }
}

/** For a booking that has moved to a colleague, which a staff member may no longer see. */
function eraseBooking(
  queryClient: QueryClient,
  shopId: string,
  bookingId: string,
): void {
  removeDayBooking(queryClient, shopId, bookingId);
  patchQueries<List<BookingDetail>>(
    queryClient,
    getShopKey(shopId, 'requests'),
    (page) => ({
      ...page,
      items: page.items.filter(({ id }) => id !== bookingId),
    }),
  );
  queryClient.removeQueries({
    queryKey: getShopKey(shopId),
    type: 'inactive',
    predicate: (query) =>
      isBookingQuery(query) && !isOfflineKey(query.queryKey),
  });
}

function isBookingQuery({ queryKey }: Query): boolean {
  return BOOKING_QUERY_NAMES.has(getKeyName(queryKey));
}
