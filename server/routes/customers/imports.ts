import {
  bookingImportResultSchema,
  customerImportResultSchema,
  importBookingsSchema,
  importCustomersSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import { importBookings } from '../../services/imports/bookings/import';
import { importCustomers } from '../../services/imports/customers/import';

export const importRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'post',
    path: '/imports/customers',
    summary: 'Import customers from a CSV or XLSX file',
    body: importCustomersSchema,
    isMultipart: true,
    response: customerImportResultSchema,
    handle: (context, { body, file }) => importCustomers(context, body, file),
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/imports/bookings',
    summary: 'Import upcoming bookings from a CSV or XLSX file',
    body: importBookingsSchema,
    isMultipart: true,
    response: bookingImportResultSchema,
    handle: (context, { body, file }) => importBookings(context, body, file),
  }),
];
