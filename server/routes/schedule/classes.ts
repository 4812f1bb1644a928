import {
  cancelClassSchema,
  classKeySchema,
  classResultSchema,
  messageClassSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  cancelClass,
  completeClass,
  messageClass,
} from '../../services/classes/actions';

export const classRoutes: Route[] = [
  defineShopRoute('staff', {
    method: 'post',
    path: '/classes/complete',
    summary: "Mark a class's confirmed bookings completed",
    body: classKeySchema,
    response: classResultSchema,
    handle: (context, { body }) => completeClass(context, body),
  }),
  defineShopRoute('staff', {
    method: 'post',
    path: '/classes/cancel',
    summary: 'Cancel a class with one reason',
    body: cancelClassSchema,
    response: classResultSchema,
    handle: (context, { body }) => cancelClass(context, body),
  }),
  defineShopRoute('staff', {
    method: 'post',
    path: '/classes/message',
    summary: "Send a message in each attendee's conversation",
    body: messageClassSchema,
    response: classResultSchema,
    handle: (context, { body }) => messageClass(context, body),
  }),
];
