import {
  ApiError,
  createShopSchema,
  deviceSchema,
  isLastOwner,
  parseRequest,
  sendCodeSchema,
  toSinglePage,
  updateUserSchema,
  verifyCodeSchema,
} from '@dayline/core';
import { randomInt } from 'node:crypto';
import { listVisibleBookings } from './booking';
import { countUnreadConversations } from './chat';

export const signInRoutes = {
  'POST /auth/code': ({ server, body }) => {
    server.user.email = parseRequest(sendCodeSchema, body).email;
    server.sentCode = String(randomInt(100_000, 1_000_000));
  },

  'POST /auth/verify': ({ server, body }) => {
    if (parseRequest(verifyCodeSchema, body).code !== server.sentCode) {
      throw new ApiError('invalid_code', 'code does not match');
    }
    return { token: server.createSession(), user: server.user };
  },
};

export const accountRoutes = {
  'POST /auth/sign-out': ({ server }) => {
    server.token = null;
    server.device = null;
  },

  'GET /me': ({ server }) => server.user,

  'PATCH /me': ({ server, body }) =>
    Object.assign(server.user, parseRequest(updateUserSchema, body)),

  'DELETE /me': ({ server }) => {
    for (const { membership, memberships } of server.shops) {
      if (
        membership.role === 'owner' &&
        isLastOwner(memberships, membership.id)
      ) {
        throw new ApiError(
          'last_owner',
          `Shop ${membership.shopId} has no other owner`,
        );
      }
    }
    server.shops = [];
    server.token = null;
  },

  'GET /memberships': ({ server }) =>
    toSinglePage(
      server.shops.map((shop) => ({
        ...shop.membership,
        shopName: shop.profile.name,
        shopStatus: shop.profile.status,
        pendingCount: listVisibleBookings(shop).filter(
          ({ status }) => status === 'pending',
        ).length,
        unreadConversationCount: countUnreadConversations(shop),
      })),
    ),

  'GET /devices': ({ server }) =>
    toSinglePage(server.device ? [server.device] : []),

  'POST /devices': ({ server, body }) => {
    server.device = parseRequest(deviceSchema, body);
  },

  'DELETE /devices': ({ server }) => {
    server.device = null;
  },

  'POST /shops': ({ server, body }) =>
    server.addShop({ ...parseRequest(createShopSchema, body), status: 'draft' })
      .profile,
};
