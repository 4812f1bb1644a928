import {
  createDayOffSchema,
  createListSchema,
  dayOffSchema,
  updateDayOffSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  createDayOff,
  editDayOff,
  listDaysOff,
  removeDayOff,
} from '../../services/schedule/days-off';

export const dayOffRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/days-off',
    summary: 'List the days off',
    response: createListSchema(dayOffSchema),
    handle: listDaysOff,
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/days-off',
    summary: 'Create a day off',
    body: createDayOffSchema,
    response: dayOffSchema,
    isCreation: true,
    handle: (context, { body }) => createDayOff(context, body),
  }),
  defineShopRoute('manager', {
    method: 'patch',
    path: '/days-off/:id',
    summary: 'Change a day off',
    body: updateDayOffSchema,
    response: dayOffSchema,
    handle: (context, { id, body }) => editDayOff(context, id, body),
  }),
  defineShopRoute('manager', {
    method: 'delete',
    path: '/days-off/:id',
    summary: 'Delete a day off',
    handle: (context, { id }) => removeDayOff(context, id),
  }),
];
