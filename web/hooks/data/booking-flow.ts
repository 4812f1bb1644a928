import {
  hasErrorCode,
  isActiveStatus,
  isRefusal,
  type CreateCustomerBookingRequest,
  type CustomerBooking,
  type CustomerRescheduleRequest,
} from '@dayline/core';
import {
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from '@/services/api';
import { getAccountKey, getShopKey } from '@/services/query-keys';
import {
  closeAttempt,
  hasOpenAttempt,
  openAttempt,
  type TypedDetails,
} from '@/stores/booking-draft-store';
import { useBookingMutation } from './bookings';
import { usePageLocator } from './shop-page';

const RECENT_BOOKING_COUNT = 10;

/** Loads what the signed-in user entered when they last booked. */
export function useAccountDetails({
  enabled,
}: {
  enabled: boolean;
}): UseQueryResult<TypedDetails> {
  return useQuery({
    queryKey: getAccountKey('details'),
    enabled,
    // A form reads its default values once, so they must not come from an old cache entry.
    gcTime: 0,
    async queryFn() {
      const [user, bookings] = await Promise.all([
        api.getUser(),
        api.listCustomerBookings({ limit: RECENT_BOOKING_COUNT }),
      ]);
      const latestBooking = bookings.items.find(
        ({ source }) => source === 'customer',
      );
      return {
        customerName: user.displayName,
        customerPhone: latestBooking?.customerPhone,
        email: user.email,
      };
    },
  });
}

/** Tells whether the server refused a request because it no longer offers its start. */
export function isSlotRefusal(error: unknown): boolean {
  return (
    hasErrorCode(error, 'slot_taken') || hasErrorCode(error, 'outside_window')
  );
}

/**
 * Books once per attempt. A request that follows a lost response has the same
 * `clientId` even if it differs, so the result may be the earlier booking.
 */
export function useCreateBooking(
  shopId: string,
): UseMutationResult<CustomerBooking, Error, CreateCustomerBookingRequest> {
  const locator = usePageLocator();
  const queryClient = useQueryClient();

  async function sendRequest(
    request: CreateCustomerBookingRequest,
  ): Promise<CustomerBooking> {
    const isRetry = hasOpenAttempt(shopId);
    const clientId = openAttempt(shopId);
    try {
      return await api.createCustomerBooking(locator, { ...request, clientId });
    } catch (error) {
      if (isRefusal(error) && !isRetry) closeAttempt(shopId);
      // The server looks for the `clientId` before it checks the slot, so no earlier request booked either.
      if (isSlotRefusal(error)) {
        closeAttempt(shopId);
        void queryClient.resetQueries({
          queryKey: getShopKey(locator.slug, 'slots'),
        });
      }
      throw error;
    }
  }

  return useBookingMutation(async (request) => {
    const booking = await sendRequest(request);
    if (isActiveStatus(booking.status)) return booking;
    // The earlier booking was cancelled or declined since, so this one is no duplicate.
    closeAttempt(shopId);
    return sendRequest(request);
  });
}

export function useRescheduleBooking(
  bookingId: string,
): UseMutationResult<CustomerBooking, Error, CustomerRescheduleRequest> {
  return useBookingMutation((request) =>
    api.rescheduleCustomerBooking(bookingId, request),
  );
}
