import {
  createListSchema,
  membershipSummarySchema,
  updateUserSchema,
  userSchema,
} from '@dayline/core';
import { defineUserRoute, type Route } from '../http/route';
import { editUser, listOwnMemberships } from '../services/accounts/account';
import { removeUser } from '../services/accounts/deletion';

export const accountRoutes: Route[] = [
  defineUserRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    response: userSchema,
    handle: async ({ user }) => user,
  }),
  defineUserRoute({
    method: 'patch',
    path: '/me',
    summary: 'Change the signed-in user',
    body: updateUserSchema,
    response: userSchema,
    handle: (context, { body }) => editUser(context, body),
  }),
  defineUserRoute({
    method: 'delete',
    path: '/me',
    summary: 'Delete the account of the signed-in user',
    handle: removeUser,
  }),
  defineUserRoute({
    method: 'get',
    path: '/memberships',
    summary: 'List the memberships of the signed-in user',
    response: createListSchema(membershipSummarySchema),
    handle: listOwnMemberships,
  }),
];
