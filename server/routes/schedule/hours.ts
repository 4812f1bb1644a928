import {
  createListSchema,
  dateHoursQuerySchema,
  dateHoursSchema,
  hoursRangeSchema,
  replaceDateHoursSchema,
  replaceHoursSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  listDateHours,
  replaceDateHours,
} from '../../services/schedule/date-hours';
import { listHours, replaceHours } from '../../services/schedule/hours';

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
  defineShopRoute('staff', {
    method: 'get',
    path: '/date-hours',
    summary: 'List the hours that replace the weekly ones on single dates',
    query: dateHoursQuerySchema,
    response: createListSchema(dateHoursSchema),
    handle: (context, { query }) => listDateHours(context, query),
  }),
  defineShopRoute('manager', {
    method: 'put',
    path: '/date-hours',
    summary: 'Replace the hours of the shop or of one staff member on one date',
    body: replaceDateHoursSchema,
    response: dateHoursSchema,
    handle: (context, { body }) => replaceDateHours(context, body),
  }),
];
