import {
  createListSchema,
  membershipSummarySchema,
  updateUserSchema,
  userSchema,
} from '@dayline/core';
import { defineUserRoute, type Route } from '../http/route';
import { editUser, listOwnMemberships } from '../services/accounts/account';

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
    method: 'get',
    path: '/memberships',
    summary: 'List the memberships of the signed-in user',
    response: createListSchema(membershipSummarySchema),
    handle: listOwnMemberships,
  }),
];
