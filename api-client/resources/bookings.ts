import type {
  Booking,
  BookingDetail,
  BookingQuery,
  ChangeStatusRequest,
  CreateBookingRequest,
  List,
  RescheduleRequest,
  SlotList,
  SlotQuery,
  UpdateBookingRequest,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

export interface BookingsApi {
  listSlots(shopId: string, query: SlotQuery): Promise<SlotList>;
  listBookings(
    shopId: string,
    query: Partial<BookingQuery>,
  ): Promise<List<Booking>>;
  /** `listBookings` with each booking's events. */
  listBookingDetails(
    shopId: string,
    query: Partial<BookingQuery>,
  ): Promise<List<BookingDetail>>;
  getBooking(shopId: string, bookingId: string): Promise<BookingDetail>;
  createBooking(
    shopId: string,
    request: CreateBookingRequest,
  ): Promise<BookingDetail>;
  updateBooking(
    shopId: string,
    bookingId: string,
    request: UpdateBookingRequest,
  ): Promise<BookingDetail>;
  changeBookingStatus(
    shopId: string,
    bookingId: string,
    request: ChangeStatusRequest,
  ): Promise<BookingDetail>;
  rescheduleBooking(
    shopId: string,
    bookingId: string,
    request: RescheduleRequest,
  ): Promise<BookingDetail>;
  listBookingConflicts(shopId: string): Promise<List<Booking>>;
}

export function createBookingsApi(http: HttpClient): BookingsApi {
  return {
    listSlots: (shopId, query) => http.get(`/shops/${shopId}/slots`, query),
    listBookings: (shopId, query) =>
      http.get(`/shops/${shopId}/bookings`, toQueryParameters(query)),
    listBookingDetails: (shopId, query) =>
      http.get(
        `/shops/${shopId}/bookings`,
        toQueryParameters({ ...query, includeEvents: true }),
      ),
    getBooking: (shopId, bookingId) =>
      http.get(`/shops/${shopId}/bookings/${bookingId}`),
    createBooking: (shopId, request) =>
      http.post(`/shops/${shopId}/bookings`, request),
    updateBooking: (shopId, bookingId, request) =>
      http.patch(`/shops/${shopId}/bookings/${bookingId}`, request),
    changeBookingStatus: (shopId, bookingId, request) =>
      http.post(`/shops/${shopId}/bookings/${bookingId}/status`, request),
    rescheduleBooking: (shopId, bookingId, request) =>
      http.post(`/shops/${shopId}/bookings/${bookingId}/reschedule`, request),
    listBookingConflicts: (shopId) =>
      http.get(`/shops/${shopId}/booking-conflicts`),
  };
}

function toQueryParameters(query: Partial<BookingQuery>): object {
  return {
    ...query,
    status: query.status?.length ? query.status.join(',') : undefined,
  };
}
