import {
  customerImportResultSchema,
  importCustomersSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../http/route';
import { importCustomers } from '../services/imports/customers/import';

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
];
