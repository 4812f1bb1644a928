import {
  createCustomerBookingSchema,
  createListSchema,
  customerBookingQuerySchema,
  customerBookingSchema,
  customerRescheduleSchema,
  publicSlotQuerySchema,
  slotDatesQuerySchema,
  slotListSchema,
} from '@dayline/core';
import {
  defineCustomerRoute,
  definePageRoute,
  defineUserRoute,
  type Route,
} from '../http/route';
import {
  cancelCustomerBooking,
  rescheduleCustomerBooking,
} from '../services/customer-bookings/changes';
import { createCustomerBooking } from '../services/customer-bookings/create';
import {
  downloadCalendarEvent,
  getCustomerBooking,
  listCustomerBookings,
} from '../services/customer-bookings/read';
import {
  listPublicSlots,
  listRescheduleSlots,
} from '../services/customer-bookings/slots';
import { CALENDAR_CONTENT_TYPE } from '../services/results';

export const customerBookingRoutes: Route[] = [
  definePageRoute({
    method: 'get',
    path: '/slots',
    summary: 'List the starts of a service that a customer can book, by day',
    query: publicSlotQuerySchema,
    response: slotListSchema,
    handle: (context, { query }) => listPublicSlots(context, query),
  }),
  defineCustomerRoute({
    method: 'post',
    path: '/bookings',
    summary: 'Book a service as a customer',
    body: createCustomerBookingSchema,
    response: customerBookingSchema,
    isCreation: true,
    handle: (context, { body }) => createCustomerBooking(context, body),
  }),
  defineUserRoute({
    method: 'get',
    path: '/customer/bookings',
    summary: 'List the bookings that the caller holds as a customer',
    query: customerBookingQuerySchema,
    response: createListSchema(customerBookingSchema),
    handle: (context, { query }) => listCustomerBookings(context, query),
  }),
  defineUserRoute({
    method: 'get',
    path: '/customer/bookings/:id',
    summary: 'Get a booking as its customer',
    response: customerBookingSchema,
    handle: (context, { id }) => getCustomerBooking(context, id),
  }),
  defineUserRoute({
    method: 'get',
    path: '/customer/bookings/:id/slots',
    summary: 'List the starts to which its customer can move a booking',
    query: slotDatesQuerySchema,
    response: slotListSchema,
    handle: (context, { id, query }) => listRescheduleSlots(context, id, query),
  }),
  defineUserRoute({
    method: 'get',
    path: '/customer/bookings/:id/calendar.ics',
    summary: 'Download a booking as an iCalendar event',
    fileType: CALENDAR_CONTENT_TYPE,
    handle: (context, { id }) => downloadCalendarEvent(context, id),
  }),
  defineUserRoute({
    method: 'post',
    path: '/customer/bookings/:id/cancel',
    summary: 'Cancel a booking or withdraw a request as its customer',
    response: customerBookingSchema,
    handle: (context, { id }) => cancelCustomerBooking(context, id),
  }),
  defineUserRoute({
    method: 'post',
    path: '/customer/bookings/:id/reschedule',
    summary: 'Move a booking to another start as its customer',
    body: customerRescheduleSchema,
    response: customerBookingSchema,
    handle: (context, { id, body }) =>
      rescheduleCustomerBooking(context, id, body),
  }),
];
