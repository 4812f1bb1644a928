import {
  createListSchema,
  createTimeBlockSchema,
  timeBlockQuerySchema,
  timeBlockSchema,
  updateTimeBlockSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  createTimeBlock,
  editTimeBlock,
  listTimeBlocks,
  removeTimeBlock,
} from '../../services/schedule/time-blocks';

export const timeBlockRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/time-blocks',
    summary: 'List time blocks',
    query: timeBlockQuerySchema,
    response: createListSchema(timeBlockSchema),
    handle: (context, { query }) => listTimeBlocks(context, query),
  }),
  defineShopRoute('staff', {
    method: 'post',
    path: '/time-blocks',
    summary: 'Block part of a day for one staff member',
    body: createTimeBlockSchema,
    response: timeBlockSchema,
    isCreation: true,
    handle: (context, { body }) => createTimeBlock(context, body),
  }),
  defineShopRoute('staff', {
    method: 'patch',
    path: '/time-blocks/:id',
    summary: 'Change a time block',
    body: updateTimeBlockSchema,
    response: timeBlockSchema,
    handle: (context, { id, body }) => editTimeBlock(context, id, body),
  }),
  defineShopRoute('staff', {
    method: 'delete',
    path: '/time-blocks/:id',
    summary: 'Delete a time block',
    handle: (context, { id }) => removeTimeBlock(context, id),
  }),
];
