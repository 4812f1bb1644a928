import {
  createListSchema,
  createServiceSchema,
  reorderSchema,
  serviceSchema,
  updateServiceSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  createService,
  editService,
  listServices,
  removeService,
  reorderServices,
} from '../../services/catalog/services';

export const serviceRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'get',
    path: '/services',
    summary: 'List the services',
    response: createListSchema(serviceSchema),
    handle: listServices,
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/services',
    summary: 'Create a service',
    body: createServiceSchema,
    response: serviceSchema,
    isCreation: true,
    handle: (context, { body }) => createService(context, body),
  }),
  defineShopRoute('manager', {
    method: 'put',
    path: '/services/order',
    summary: 'Reorder the services',
    body: reorderSchema,
    response: createListSchema(serviceSchema),
    handle: (context, { body }) => reorderServices(context, body),
  }),
  defineShopRoute('manager', {
    method: 'patch',
    path: '/services/:id',
    summary: 'Change a service',
    body: updateServiceSchema,
    response: serviceSchema,
    handle: (context, { id, body }) => editService(context, id, body),
  }),
  defineShopRoute('manager', {
    method: 'delete',
    path: '/services/:id',
    summary: 'Delete a service',
    handle: (context, { id }) => removeService(context, id),
  }),
];
