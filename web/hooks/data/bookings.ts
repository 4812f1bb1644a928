import type { CustomerBooking } from '@dayline/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useParams } from 'react-router';
import { api } from '@/services/api';
import { getAccountKey } from '@/services/query-keys';

/** Loads the booking that the address names. */
export function useBookingQuery(): UseQueryResult<CustomerBooking> {
  const { bookingId = '' } = useParams();
  return useQuery({
    queryKey: getAccountKey('booking', bookingId),
    queryFn: () => api.getCustomerBooking(bookingId),
  });
}

/** Sends a request that returns a booking, and then refreshes everything on screen. */
export function useBookingMutation<Input>(
  sendRequest: (input: Input) => Promise<CustomerBooking>,
): UseMutationResult<CustomerBooking, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: sendRequest,
    onSuccess: (booking) =>
      queryClient.setQueryData(getAccountKey('booking', booking.id), booking),
    // A refusal also refreshes: it usually means that someone else changed the data.
    onSettled: () => void queryClient.invalidateQueries(),
  });
}
