import { insightsQuerySchema, insightsSchema } from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import { getInsights } from '../../services/insights';

export const insightsRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/insights',
    summary: 'Get the revenue and other figures of a range of dates',
    query: insightsQuerySchema,
    response: insightsSchema,
    handle: (context, { query }) => getInsights(context, query),
  }),
];
