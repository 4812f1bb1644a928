import {
  canActForStaff,
  hasErrorCode,
  isActiveStatus,
  type Booking,
  type BookingDetail,
  type BookingQuery,
  type ChangeStatusRequest,
  type List,
} from '@dayline/core';
import {
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { findCachedMembership } from '@/services/cached-memberships';
import { getShopKey } from '@/services/query-keys';
import { findListedBooking } from '../../offline/listed-booking';
import { useFormatter } from '../../use-formatter';
import { useSave, type SaveAction } from '../../use-save';
import { cacheDayBooking } from './day-bookings';
import type { Loadable } from '../loadable';
import { useShopApi, useShopList, useShopPages } from '../use-shop-api';

export type BookingPages = InfiniteData<List<BookingDetail>>;

/** Starts with the booking's copy in a cached list, so that every listed booking opens offline. */
export function useBooking(bookingId: string): UseQueryResult<BookingDetail> {
  const { api, shopId } = useShopApi();
  const queryClient = useQueryClient();
  const listedBooking = useMemo(
    () => findListedBooking(queryClient, shopId, bookingId),
    [queryClient, shopId, bookingId],
  );
  return useQuery({
    queryKey: getShopKey(shopId, 'booking', bookingId),
    queryFn: () => api.getBooking(shopId, bookingId),
    initialData: listedBooking?.booking,
    initialDataUpdatedAt: listedBooking?.dataUpdatedAt,
    refetchOnMount: 'always',
  });
}

/** For a form: uses no cached copy, whose values would overwrite newer ones when saved. Loads nothing without `bookingId`. */
export function useLatestBooking(
  bookingId: string | undefined,
): UseQueryResult<BookingDetail> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'latest-booking', bookingId),
    queryFn: bookingId ? () => api.getBooking(shopId, bookingId) : skipToken,
    gcTime: 0,
  });
}

export function useBookingPages(
  query: Partial<BookingQuery>,
): UseInfiniteQueryResult<BookingPages> {
  const { api, shopId } = useShopApi();
  return useShopPages(['booking-pages', query], (cursor) =>
    api.listBookingDetails(shopId, { ...query, cursor }),
  );
}

/** Shares its request with the list of those bookings, so the two cannot disagree. */
export function useHasUpcomingBookings(
  filter: Pick<BookingQuery, 'serviceId' | 'staffId' | 'customerProfileId'>,
): Loadable<boolean> {
  const query = useBookingPages({ ...filter, upcoming: true });
  return {
    ...query,
    data: query.data?.pages.some(({ items }) => items.length > 0),
  };
}

export function useBookingConflicts(
  staffId: string | null,
): Loadable<Booking[]> {
  const { api } = useShopApi();
  const query = useShopList(['booking-conflicts'], api.listBookingConflicts);
  return { ...query, data: query.data && filterByStaff(query.data, staffId) };
}

/** Null keeps every booking. */
export function filterByStaff(
  bookings: Booking[],
  staffId: string | null,
): Booking[] {
  return bookings.filter(
    (booking) => staffId === null || booking.staffId === staffId,
  );
}

/** Like `useSave`, and the booking's screens show the server's answer before they refetch. */
export function useSaveBooking<Input>(
  sendRequest: (input: Input) => Promise<BookingDetail>,
): SaveAction<Input, BookingDetail> {
  const queryClient = useQueryClient();
  const formatter = useFormatter();
  return useSave(async (input) => {
    const booking = await sendRequest(input);
    // The role may have changed while the request was in flight.
    const membership = findCachedMembership(queryClient, booking.shopId);
    if (membership && canActForStaff(membership, booking.staffId)) {
      cacheBooking(queryClient, booking);
      cacheDayBooking(queryClient, booking, formatter.getDate(booking.startAt));
    }
    return booking;
  });
}

export function useChangeBookingStatus(
  bookingId: string,
): SaveAction<ChangeStatusRequest, BookingDetail> {
  const { api, shopId } = useShopApi();
  return useSaveBooking(async (request) => {
    try {
      return await api.changeBookingStatus(shopId, bookingId, request);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_transition')) throw error;
      // An earlier attempt whose response was lost may have made this change.
      const booking = await api.getBooking(shopId, bookingId);
      if (booking.status !== request.status) throw error;
      return booking;
    }
  });
}

function cacheBooking(queryClient: QueryClient, booking: BookingDetail): void {
  const { id, shopId } = booking;

  function replaceBooking<Item extends Booking>(
    items: Item[],
  ): (Item | BookingDetail)[] {
    return items.map((item) => (item.id === id ? booking : item));
  }

  function updatePage(page: List<BookingDetail>): List<BookingDetail> {
    return { ...page, items: replaceBooking(page.items) };
  }

  queryClient.setQueryData(getShopKey(shopId, 'booking', id), booking);
  queryClient.setQueriesData<BookingPages>(
    { queryKey: getShopKey(shopId, 'booking-pages') },
    (data) => data && { ...data, pages: data.pages.map(updatePage) },
  );
  queryClient.setQueryData<List<BookingDetail>>(
    getShopKey(shopId, 'requests'),
    (page) => page && updatePage(page),
  );
  queryClient.setQueryData<Booking[]>(
    getShopKey(shopId, 'booking-conflicts'),
    (conflicts) =>
      conflicts &&
      replaceBooking(conflicts).filter(({ status }) => isActiveStatus(status)),
  );
}
