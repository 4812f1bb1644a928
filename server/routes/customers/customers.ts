import {
  createCustomerProfileSchema,
  createListSchema,
  customerProfileDetailSchema,
  customerProfileQuerySchema,
  customerProfileSchema,
  mergeCustomerProfilesSchema,
  updateCustomerProfileSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import { eraseCustomerProfile } from '../../services/customers/erase';
import { listCustomerProfiles } from '../../services/customers/list';
import { mergeCustomerProfiles } from '../../services/customers/merge';
import {
  createCustomerProfile,
  editCustomerProfile,
  getCustomerProfile,
} from '../../services/customers/profiles';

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
  defineShopRoute('manager', {
    method: 'post',
    path: '/customers/:id/merge',
    summary: 'Merge a duplicate into a customer profile',
    body: mergeCustomerProfilesSchema,
    response: customerProfileDetailSchema,
    handle: (context, { id, body }) => mergeCustomerProfiles(context, id, body),
  }),
  defineShopRoute('manager', {
    method: 'delete',
    path: '/customers/:id',
    summary: 'Erase a customer, and keep their past bookings as anonymous ones',
    handle: (context, { id }) => eraseCustomerProfile(context, id),
  }),
];
