import { toSinglePage } from '@dayline/core';

export const teamRoutes = {
  'GET /shops/:id/memberships': ({ shop }) => toSinglePage(shop.memberships),
  'GET /shops/:id/invites': ({ shop }) => toSinglePage(shop.invites),
};
