import {
  createShopSchema,
  shopSchema,
  shopSetupSchema,
  updateShopSchema,
} from '@dayline/core';
import { defineShopRoute, defineUserRoute, type Route } from '../http/route';
import { getSetup, publishShop } from '../services/shops/publishing';
import { createShop, editShop } from '../services/shops/profile';

export const shopRoutes: Route[] = [
  defineUserRoute({
    method: 'post',
    path: '/shops',
    summary: 'Create a draft shop',
    body: createShopSchema,
    response: shopSchema,
    isCreation: true,
    handle: (context, { body }) => createShop(context, body),
  }),
  defineShopRoute('staff', {
    method: 'get',
    path: '',
    summary: 'Get the shop',
    response: shopSchema,
    handle: async ({ shop }) => shop,
  }),
  defineShopRoute('manager', {
    method: 'patch',
    path: '',
    summary: 'Change the profile or the visibility',
    body: updateShopSchema,
    response: shopSchema,
    handle: (context, { body }) => editShop(context, body),
  }),
  defineShopRoute('staff', {
    method: 'get',
    path: '/setup',
    summary: 'Get the state of each setup step',
    response: shopSetupSchema,
    handle: getSetup,
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/publish',
    summary: 'Publish the shop',
    response: shopSchema,
    handle: publishShop,
  }),
];
