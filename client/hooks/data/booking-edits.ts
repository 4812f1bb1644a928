import type { ApiClient } from '@dayline/api-client';
import {
  bookingCustomerSchema,
  isRefusal,
  type BookingCustomer,
  type BookingDetail,
  type CreateBookingRequest,
  type RescheduleRequest,
} from '@dayline/core';
import type { SaveAction } from '../use-save';
import { useSaveBooking } from './bookings';
import { useIdempotentCreate } from '../saving/use-idempotent-create';
import { usePartialUpdate } from '../saving/use-partial-update';
import { useShopApi } from './use-shop-api';

/** The result keeps the `partySize` of the attempt that was stored, which no request can change. */
export function useCreateBooking(): SaveAction<
  CreateBookingRequest,
  BookingDetail
> {
  const { api, shopId } = useShopApi();
  return useSaveBooking(
    useIdempotentCreate<CreateBookingRequest, BookingDetail>({
      createEntity: (request) => api.createBooking(shopId, request),
      async updateEntity({ id }, request) {
        const customer = bookingCustomerSchema.parse(request);
        const booking = await api.updateBooking(shopId, id, customer);
        return moveToRequestedSlot(api, booking, request);
      },
    }),
  );
}

export function useRescheduleBooking(
  bookingId: string,
): SaveAction<RescheduleRequest, BookingDetail> {
  const { api, shopId } = useShopApi();
  return useSaveBooking((request) =>
    api.rescheduleBooking(shopId, bookingId, request),
  );
}

/** Saves the customer fields that differ from `original`. */
export function useUpdateBooking(
  original: BookingDetail,
): SaveAction<BookingCustomer, BookingDetail> {
  const { api, shopId } = useShopApi();
  const updateBooking = usePartialUpdate<BookingCustomer, BookingDetail>(
    (id, changes) => api.updateBooking(shopId, id, changes),
  );
  return useSaveBooking((customer) => updateBooking(original, customer));
}

async function moveToRequestedSlot(
  api: ApiClient,
  booking: BookingDetail,
  request: CreateBookingRequest,
): Promise<BookingDetail> {
  const { startAt, serviceId, staffId = null, overrideWindow } = request;
  const isInSlot =
    Date.parse(startAt) === Date.parse(booking.startAt) &&
    serviceId === booking.serviceId &&
    (staffId === null || staffId === booking.staffId);
  if (isInSlot) return booking;

  const slot = { startAt, serviceId, staffId, overrideWindow };
  try {
    return await api.rescheduleBooking(booking.shopId, booking.id, slot);
  } catch (error) {
    // The slots were listed for another party size, so all of them may refuse the stored one.
    if (isRefusal(error) && request.partySize !== booking.partySize) {
      return booking;
    }
    throw error;
  }
}
