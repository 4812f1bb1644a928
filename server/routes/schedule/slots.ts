import { slotListSchema, slotQuerySchema } from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import { listTeamSlots } from '../../services/bookings/slots';

export const slotRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/slots',
    summary: 'List the free starts of a service by day',
    query: slotQuerySchema,
    response: slotListSchema,
    handle: (context, { query }) => listTeamSlots(context, query),
  }),
];
