import type {
  CreateReviewRequest,
  CustomerBooking,
  CustomerBookingQuery,
  CustomerRescheduleRequest,
  List,
  Review,
  SlotList,
  SlotDatesQuery,
} from '@dayline/core';
import type { HttpClient } from '../http-client';

/** The bookings that the signed-in user holds as a customer. */
export interface CustomerBookingsApi {
  listCustomerBookings(
    query: Partial<CustomerBookingQuery>,
  ): Promise<List<CustomerBooking>>;
  getCustomerBooking(bookingId: string): Promise<CustomerBooking>;
  listRescheduleSlots(
    bookingId: string,
    range: SlotDatesQuery,
  ): Promise<SlotList>;
  downloadCalendarEvent(bookingId: string): Promise<Blob>;
  cancelCustomerBooking(bookingId: string): Promise<CustomerBooking>;
  rescheduleCustomerBooking(
    bookingId: string,
    request: CustomerRescheduleRequest,
  ): Promise<CustomerBooking>;
  createReview(
    bookingId: string,
    request: CreateReviewRequest,
  ): Promise<Review>;
}

export function createCustomerBookingsApi(
  http: HttpClient,
): CustomerBookingsApi {
  return {
    listCustomerBookings: (query) => http.get('/customer/bookings', query),
    getCustomerBooking: (bookingId) => http.get(getPath(bookingId)),
    listRescheduleSlots: (bookingId, range) =>
      http.get(`${getPath(bookingId)}/slots`, range),
    downloadCalendarEvent: (bookingId) =>
      http.get(
        `${getPath(bookingId)}/calendar.ics`,
        {},
        { responseType: 'blob' },
      ),
    cancelCustomerBooking: (bookingId) =>
      http.post(`${getPath(bookingId)}/cancel`, {}),
    rescheduleCustomerBooking: (bookingId, request) =>
      http.post(`${getPath(bookingId)}/reschedule`, request),
    createReview: (bookingId, request) =>
      http.post(`${getPath(bookingId)}/review`, request),
  };
}

/** `bookingId` comes from the address bar. */
function getPath(bookingId: string): string {
  return `/customer/bookings/${encodeURIComponent(bookingId)}`;
}
