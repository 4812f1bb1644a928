import {
  createShopSchema,
  shopSchema,
  shopSetupSchema,
  updateShopSchema,
} from '@dayline/core';
import { defineShopRoute, defineUserRoute, type Route } from '../../http/route';
import { removeShop } from '../../services/shops/deletion';
import { createShop, editShop } from '../../services/shops/profile';
import {
  getSetup,
  publishShop,
  unpublishShop,
} from '../../services/shops/publishing';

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
  defineShopRoute('owner', {
    method: 'delete',
    path: '',
    summary: 'Delete the shop with all of its data',
    handle: removeShop,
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
  defineShopRoute('manager', {
    method: 'post',
    path: '/unpublish',
    summary: 'Make the shop a draft again',
    response: shopSchema,
    handle: unpublishShop,
  }),
];
