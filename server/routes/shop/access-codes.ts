import {
  accessCodeSchema,
  createAccessCodeSchema,
  createListSchema,
  updateAccessCodeSchema,
} from '@dayline/core';
import { defineShopRoute, type Route } from '../../http/route';
import {
  createAccessCode,
  editAccessCode,
  listAccessCodes,
} from '../../services/public-page/access-codes';

export const accessCodeRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/access-codes',
    summary: 'List the access codes',
    response: createListSchema(accessCodeSchema),
    handle: listAccessCodes,
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/access-codes',
    summary: 'Create an access code',
    body: createAccessCodeSchema,
    response: accessCodeSchema,
    isCreation: true,
    handle: (context, { body }) => createAccessCode(context, body),
  }),
  defineShopRoute('manager', {
    method: 'patch',
    path: '/access-codes/:id',
    summary: 'Change or deactivate an access code',
    body: updateAccessCodeSchema,
    response: accessCodeSchema,
    handle: (context, { id, body }) => editAccessCode(context, id, body),
  }),
];
