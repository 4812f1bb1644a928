import type { BookingDetail, List } from '@dayline/core';
import type { InfiniteData, QueryClient } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';

type Page = List<BookingDetail>;

interface ListedBooking {
  booking: BookingDetail;
  dataUpdatedAt: number;
}

/** Finds the most recently loaded copy of a booking in the cached lists. */
export function findListedBooking(
  queryClient: QueryClient,
  shopId: string,
  bookingId: string,
): ListedBooking | undefined {
  function listCopies<Data>(
    queryName: string,
    getBookings: (data: Data) => BookingDetail[],
  ): ListedBooking[] {
    return queryClient
      .getQueriesData<Data>({ queryKey: getShopKey(shopId, queryName) })
      .flatMap(([queryKey, data]) => {
        const booking =
          data && getBookings(data).find(({ id }) => id === bookingId);
        const { dataUpdatedAt = 0 } = queryClient.getQueryState(queryKey) ?? {};
        return booking ? [{ booking, dataUpdatedAt }] : [];
      });
  }

  const copies = [
    ...listCopies<BookingDetail[]>('day-bookings', (bookings) => bookings),
    ...listCopies<Page>('requests', (page) => page.items),
    ...listCopies<InfiniteData<Page>>('booking-pages', ({ pages }) =>
      pages.flatMap((page) => page.items),
    ),
  ];
  copies.sort((first, second) => second.dataUpdatedAt - first.dataUpdatedAt);
  return copies[0];
}
