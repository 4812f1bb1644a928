import type {
  BookingDetail,
  CreateBookingRequest,
  RescheduleRequest,
  UpdateBookingRequest,
} from '@dayline/core';
import type { SaveAction } from '../use-save';
import { useSaveBooking } from './bookings';
import { useShopApi } from './use-shop-api';

export function useCreateBooking(): SaveAction<
  CreateBookingRequest,
  BookingDetail
> {
  const { api, shopId } = useShopApi();
  return useSaveBooking((request) => api.createBooking(shopId, request));
}

export function useRescheduleBooking(
  bookingId: string,
): SaveAction<RescheduleRequest, BookingDetail> {
  const { api, shopId } = useShopApi();
  return useSaveBooking((request) =>
    api.rescheduleBooking(shopId, bookingId, request),
  );
}

export function useUpdateBooking(
  bookingId: string,
): SaveAction<UpdateBookingRequest, BookingDetail> {
  const { api, shopId } = useShopApi();
  return useSaveBooking((request) =>
    api.updateBooking(shopId, bookingId, request),
  );
}
