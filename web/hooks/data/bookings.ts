import type {
  CreateReviewRequest,
  CustomerBooking,
  CustomerBookingQuery,
  Review,
} from '@dayline/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useParams } from 'react-router';
import { api } from '@/services/api';
import { getAccountKey } from '@/services/query-keys';
import { usePagedList } from './paged-list';

const PAGE_SIZE = 20;

export function useBookingList(
  period: CustomerBookingQuery['period'],
): UseInfiniteQueryResult<CustomerBooking[]> {
  return usePagedList(getAccountKey('booking', { period }), (cursor) =>
    api.listCustomerBookings({ period, cursor, limit: PAGE_SIZE }),
  );
}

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

export function useCancelBooking(
  bookingId: string,
): UseMutationResult<CustomerBooking, Error, void> {
  return useBookingMutation(() => api.cancelCustomerBooking(bookingId));
}

/** Stays pending until the booking is reloaded, which also finds a review whose response was lost. */
export function useCreateReview(
  bookingId: string,
): UseMutationResult<Review, Error, CreateReviewRequest> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (request) => api.createReview(bookingId, request),
    onSettled: () => queryClient.invalidateQueries(),
  });
}

export function useCalendarFile({
  id,
  startAt,
  updatedAt,
}: CustomerBooking): UseQueryResult<Blob> {
  return useQuery({
    queryKey: getAccountKey('calendar-file', id, startAt, updatedAt),
    queryFn: () => api.downloadCalendarEvent(id),
  });
}
