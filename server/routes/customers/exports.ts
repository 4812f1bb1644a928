import { bookingExportQuerySchema, exportQuerySchema } from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import { exportBookings } from '../../services/exports/bookings';
import { exportCustomers } from '../../services/exports/customers';

export const exportRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/exports/customers.csv',
    summary: 'Download the customers',
    query: exportQuerySchema,
    fileType: 'text/csv',
    handle: (context, { query }) => exportCustomers(context, query),
  }),
  defineShopRoute('manager', {
    method: 'get',
    path: '/exports/bookings.csv',
    summary: 'Download the bookings',
    query: bookingExportQuerySchema,
    fileType: 'text/csv',
    handle: (context, { query }) => exportBookings(context, query),
  }),
];
