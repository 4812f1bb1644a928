import {
  createListSchema,
  hoursRangeSchema,
  replaceHoursSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../http/route';
import { listHours, replaceHours } from '../services/schedule/hours';

export const hoursRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/hours',
    summary: 'List the weekly hours of the shop and its staff',
    response: createListSchema(hoursRangeSchema),
    handle: listHours,
  }),
  defineShopRoute('manager', {
    method: 'put',
    path: '/hours',
    summary: 'Replace the week of the shop or of one staff member',
    body: replaceHoursSchema,
    response: createListSchema(hoursRangeSchema),
    handle: (context, { body }) => replaceHours(context, body),
  }),
];
