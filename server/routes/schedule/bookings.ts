import {
  bookingDetailSchema,
  bookingQuerySchema,
  bookingSchema,
  changeStatusSchema,
  createBookingSchema,
  createListSchema,
  rescheduleSchema,
  updateBookingSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import { createBooking } from '../../services/bookings/create';
import { editBookingCustomer } from '../../services/bookings/customer-details';
import { getBookingDetail, listBookings } from '../../services/bookings/read';
import { rescheduleBooking } from '../../services/bookings/reschedule';
import { changeBookingStatus } from '../../services/bookings/status';
import { listBookingConflicts } from '../../services/bookings/upcoming';

export const bookingRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/bookings',
    summary: 'List and search bookings',
    query: bookingQuerySchema,
    response: createListSchema(
      bookingDetailSchema.partial({ events: true, customerSummary: true }),
    ),
    handle: (context, { query }) => listBookings(context, query),
  }),
  defineShopRoute('staff', {
    method: 'post',
    path: '/bookings',
    summary: 'Enter a confirmed booking',
    body: createBookingSchema,
    response: bookingDetailSchema,
    isCreation: true,
    handle: (context, { body }) => createBooking(context, body),
  }),
  defineShopRoute('staff', {
    method: 'get',
    path: '/bookings/:id',
    summary: 'Get a booking with its events',
    response: bookingDetailSchema,
    handle: (context, { id }) => getBookingDetail(context, id),
  }),
  defineShopRoute('staff', {
    method: 'patch',
    path: '/bookings/:id',
    summary: 'Correct the customer details of a shop-entered booking',
    body: updateBookingSchema,
    response: bookingDetailSchema,
    handle: (context, { id, body }) => editBookingCustomer(context, id, body),
  }),
  defineShopRoute('staff', {
    method: 'post',
    path: '/bookings/:id/status',
    summary: 'Change the status of a booking',
    body: changeStatusSchema,
    response: bookingDetailSchema,
    handle: (context, { id, body }) => changeBookingStatus(context, id, body),
  }),
  defineShopRoute('staff', {
    method: 'post',
    path: '/bookings/:id/reschedule',
    summary: 'Move a booking to another start, staff member or service',
    body: rescheduleSchema,
    response: bookingDetailSchema,
    handle: (context, { id, body }) => rescheduleBooking(context, id, body),
  }),
  defineShopRoute('staff', {
    method: 'get',
    path: '/booking-conflicts',
    summary: 'List the upcoming bookings outside the hours or on a day off',
    response: createListSchema(bookingSchema),
    handle: listBookingConflicts,
  }),
];
