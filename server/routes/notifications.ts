import { createListSchema, deviceSchema } from '@dayline/core';
import { definePublicRoute, defineUserRoute, type Route } from '../http/route';
import {
  listDevices,
  registerDevice,
  removeDevice,
} from '../services/notifications/devices';
import { unsubscribeUser } from '../services/notifications/unsubscribe';

export const notificationRoutes: Route[] = [
  defineUserRoute({
    method: 'get',
    path: '/devices',
    summary: 'List the push device of this session: at most one',
    response: createListSchema(deviceSchema),
    handle: listDevices,
  }),
  defineUserRoute({
    method: 'post',
    path: '/devices',
    summary: 'Set the push device of this session',
    body: deviceSchema,
    handle: (context, { body }) => registerDevice(context, body),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/devices',
    summary: 'Remove the push device of this session',
    handle: removeDevice,
  }),
  // With no `body` schema, it also takes the form that a mail client posts (RFC 8058).
  definePublicRoute({
    method: 'post',
    path: '/unsubscribe/:id',
    summary:
      'Turn off reminders and review invitations with the token of an email',
    handle: (context, { id }) => unsubscribeUser(context, id),
  }),
];
