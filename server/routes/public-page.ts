import {
  createListSchema,
  enterCodeSchema,
  pageQuerySchema,
  publicPageSchema,
  publicReviewSchema,
  shopListingSchema,
  shopPreviewSchema,
  shopSearchQuerySchema,
} from '@dayline/core';
import {
  definePageRoute,
  definePublicRoute,
  defineShopRoute,
  type Route,
} from '../http/route';
import { enterAccessCode } from '../services/public-page/access';
import { getPreview, getPublicPage } from '../services/public-page/page';
import { searchShops } from '../services/public-page/search';
import { listPublicReviews } from '../services/reviews/read';

export const publicPageRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/preview',
    summary: 'Preview the public page and tell who can open it',
    response: shopPreviewSchema,
    handle: getPreview,
  }),
  definePublicRoute({
    method: 'get',
    path: '/public/shops',
    summary: 'Search the published public shops',
    query: shopSearchQuerySchema,
    response: createListSchema(shopListingSchema),
    handle: (context, { query }) => searchShops(context, query),
  }),
  definePageRoute({
    method: 'get',
    path: '',
    summary: 'Get the public page of a shop',
    response: publicPageSchema,
    handle: getPublicPage,
  }),
  definePublicRoute({
    method: 'post',
    path: '/public/shops/:slug/access',
    summary: 'Check an access code and count its use',
    body: enterCodeSchema,
    handle: (context, { body }) => enterAccessCode(context, body),
  }),
  definePageRoute({
    method: 'get',
    path: '/reviews',
    summary: 'List the visible reviews of a shop, newest first',
    query: pageQuerySchema,
    response: createListSchema(publicReviewSchema),
    handle: (context, { query }) => listPublicReviews(context, query),
  }),
];
