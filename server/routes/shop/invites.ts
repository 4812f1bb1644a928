import {
  createInviteSchema,
  createListSchema,
  enterCodeSchema,
  inviteSchema,
  membershipSchema,
} from '@dayline/core';
import { defineShopRoute, defineUserRoute, type Route } from '../../http/route';
import {
  createInvite,
  listInvites,
  removeInvite,
} from '../../services/team/invites';
import { redeemInvite } from '../../services/team/redeem';

export const inviteRoutes: Route[] = [
  defineShopRoute('manager', {
    method: 'get',
    path: '/invites',
    summary: 'List the unexpired invites, newest first',
    response: createListSchema(inviteSchema),
    handle: listInvites,
  }),
  defineShopRoute('manager', {
    method: 'post',
    path: '/invites',
    summary: 'Create an invite',
    body: createInviteSchema,
    response: inviteSchema,
    isCreation: true,
    handle: (context, { body }) => createInvite(context, body),
  }),
  defineShopRoute('manager', {
    method: 'delete',
    path: '/invites/:id',
    summary: 'Revoke an invite',
    handle: (context, { id }) => removeInvite(context, id),
  }),
  defineUserRoute({
    method: 'post',
    path: '/invites/redeem',
    summary: 'Join a shop with an invite code',
    body: enterCodeSchema,
    response: membershipSchema,
    isCreation: true,
    handle: (context, { body }) => redeemInvite(context, body),
  }),
];
