import type { ApiClient } from '@dayline/api-client';
import {
  isRefusal,
  walkInCustomerSchema,
  type BookingCustomer,
  type BookingDetail,
  type CreateBookingRequest,
  type RescheduleRequest,
  type UpdateBookingRequest,
} from '@dayline/core';
import type { SaveAction } from '../../use-save';
import { useSaveBooking } from './bookings';
import { useIdempotentCreate } from '../../saving/use-idempotent-create';
import { usePartialUpdate } from '../../saving/use-partial-update';
import { useShopApi } from '../use-shop-api';

/** The result keeps the `partySize` of the attempt that was stored, which no request can change. */
export function useCreateBooking(): SaveAction<
  CreateBookingRequest,
  BookingDetail
> {
  return useBookingCreation(isInRequestedSlot);
}

/** Like `useCreateBooking`, but a retry in a later minute keeps the start of the attempt that was stored. */
export function useCreateWalkIn(): SaveAction<
  CreateBookingRequest,
  BookingDetail
> {
  return useBookingCreation(hasRequestedServiceAndStaff);
}

/** A retry moves the booking that an earlier attempt stored unless it `matchesRequest`. */
function useBookingCreation(
  matchesRequest: (
    booking: BookingDetail,
    request: CreateBookingRequest,
  ) => boolean,
): SaveAction<CreateBookingRequest, BookingDetail> {
  const { api, shopId } = useShopApi();
  return useSaveBooking(
    useIdempotentCreate<CreateBookingRequest, BookingDetail>({
      createEntity: (request) => api.createBooking(shopId, request),
      async updateEntity({ id }, request) {
        const customer = omitEmptyName(walkInCustomerSchema.parse(request));
        const booking = await api.updateBooking(shopId, id, customer);
        return matchesRequest(booking, request)
          ? booking
          : moveToRequestedSlot(api, booking, request);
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
    (id, changes) => api.updateBooking(shopId, id, omitEmptyName(changes)),
  );
  return useSaveBooking((customer) => updateBooking(original, customer));
}

/** A walk-in's name is empty, and the server lets no update remove a name. */
function omitEmptyName(changes: UpdateBookingRequest): UpdateBookingRequest {
  return { ...changes, customerName: changes.customerName || undefined };
}

function hasRequestedServiceAndStaff(
  booking: BookingDetail,
  { serviceId, staffId = booking.staffId }: CreateBookingRequest,
): boolean {
  return serviceId === booking.serviceId && staffId === booking.staffId;
}

function isInRequestedSlot(
  booking: BookingDetail,
  request: CreateBookingRequest,
): boolean {
  return (
    Date.parse(request.startAt) === Date.parse(booking.startAt) &&
    hasRequestedServiceAndStaff(booking, request)
  );
}

async function moveToRequestedSlot(
  api: ApiClient,
  booking: BookingDetail,
  request: CreateBookingRequest,
): Promise<BookingDetail> {
  const { startAt, serviceId, staffId = null } = request;
  const { overrideWindow, overrideHours } = request;
  const slot = { startAt, serviceId, staffId, overrideWindow, overrideHours };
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
