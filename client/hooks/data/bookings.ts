import type { Booking, BookingDetail } from '@dayline/core';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { useSave, type SaveAction } from '../use-save';
import { useShopApi, useShopList } from './use-shop-api';

export function useBooking(bookingId: string): UseQueryResult<BookingDetail> {
  const { api, shopId } = useShopApi();
  return useQuery({
    queryKey: getShopKey(shopId, 'booking', bookingId),
    queryFn: () => api.getBooking(shopId, bookingId),
  });
}

export function useBookingConflicts(): UseQueryResult<Booking[]> {
  const { api } = useShopApi();
  return useShopList(['booking-conflicts'], api.listBookingConflicts);
}

/** Like `useSave`, and Booking detail shows the server's answer without another request. */
export function useSaveBooking<Input>(
  sendRequest: (input: Input) => Promise<BookingDetail>,
): SaveAction<Input, BookingDetail> {
  const queryClient = useQueryClient();
  return useSave(async (input) => {
    const booking = await sendRequest(input);
    queryClient.setQueryData(
      getShopKey(booking.shopId, 'booking', booking.id),
      booking,
    );
    return booking;
  });
}
