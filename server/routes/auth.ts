import { sendCodeSchema, sessionSchema, verifyCodeSchema } from '@dayline/core';
import { definePublicRoute, defineUserRoute, type Route } from '../http/route';
import {
  sendSignInCode,
  signOut,
  verifySignInCode,
} from '../services/accounts/auth';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/code',
    summary: 'Email a sign-in code',
    body: sendCodeSchema,
    handle: (context, { body }) => sendSignInCode(context, body),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/verify',
    summary: 'Exchange a sign-in code for a session token',
    body: verifyCodeSchema,
    response: sessionSchema,
    handle: (context, { body }) => verifySignInCode(context, body),
  }),
  defineUserRoute({
    method: 'post',
    path: '/auth/sign-out',
    summary: 'End the current session',
    handle: signOut,
  }),
];
