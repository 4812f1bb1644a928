import {
  createCustomerProfileSchema,
  createListSchema,
  customerProfileDetailSchema,
  customerProfileQuerySchema,
  customerProfileSchema,
  updateCustomerProfileSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../http/route';
import { listCustomerProfiles } from '../services/customers/list';
import {
  createCustomerProfile,
  editCustomerProfile,
  getCustomerProfile,
} from '../services/customers/profiles';

export const customerRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/customers',
    summary: 'List and search customer profiles',
    query: customerProfileQuerySchema,
    response: createListSchema(customerProfileSchema),
    handle: (context, { query }) => listCustomerProfiles(context, query),
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/customers',
    summary: 'Create a customer profile',
    body: createCustomerProfileSchema,
    response: customerProfileDetailSchema,
    isCreation: true,
    handle: (context, { body }) => createCustomerProfile(context, body),
  }),
  defineShopRoute('manager', {
    method: 'get',
    path: '/customers/:id',
    summary: 'Get a customer profile with the figures of its bookings',
    response: customerProfileDetailSchema,
    handle: (context, { id }) => getCustomerProfile(context, id),
  }),
  defineShopRoute('manager', {
    method: 'patch',
    path: '/customers/:id',
    summary: 'Change or block a customer profile',
    body: updateCustomerProfileSchema,
    response: customerProfileDetailSchema,
    handle: (context, { id, body }) => editCustomerProfile(context, id, body),
  }),
];
