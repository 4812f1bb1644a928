import {
  createCustomerBookingSchema,
  emailSchema,
  type CreateCustomerBookingRequest,
  type CustomerBooking,
} from '@dayline/core';

export const detailsSchema = createCustomerBookingSchema
  .pick({ customerName: true, customerPhone: true, note: true })
  .extend({ email: emailSchema });

/** Tells whether `booking` is what `request` asked for. A repeated `clientId` returns the first booking regardless. */
export function matchesRequest(
  booking: CustomerBooking,
  request: CreateCustomerBookingRequest,
): boolean {
  const {
    staffId = booking.staffId,
    customerPhone = null,
    note = '',
  } = request;
  return (
    booking.serviceId === request.serviceId &&
    booking.staffId === staffId &&
    booking.startAt === request.startAt &&
    booking.partySize === request.partySize &&
    booking.customerName === request.customerName &&
    booking.customerPhone === customerPhone &&
    booking.note === note
  );
}
