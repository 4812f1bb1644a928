import type { Membership, Shop, User } from '@dayline/core';
import type { ServerDependencies } from '../dependencies';
import type { Caller } from '../models/accounts/sessions';

/** The first parameter of a use case that anyone may call. */
export interface RequestContext extends ServerDependencies {
  ipAddress: string;
  /** Null without a valid session token. */
  caller: Caller | null;
  /** The `:shopId` of the path; null when it has none or a malformed one. */
  shopId: string | null;
  /** The `:slug` of the path; null when it has none or a malformed one. */
  slug: string | null;
  /** The normalized `X-Access-Code` header; empty when there is none. */
  accessCode: string;
}

/** The first parameter of code that serves both a shop's team and its customers, after their access check. */
export interface ShopScopedContext extends RequestContext {
  shop: Shop;
  /** Absent when the caller acts as a customer, even if they belong to the shop. */
  membership?: Membership;
}

/** The first parameter of a use case of a shop's public page. Only `requirePageAccess` creates it. */
export interface PageContext extends RequestContext {
  shop: Shop;
}

/** The first parameter of a use case for a signed-in user. Only `requireUser` creates it. */
export interface UserContext extends RequestContext {
  user: User;
  tokenHash: string;
}

/** The first parameter of a use case for a signed-in user who may see the shop's page. */
export type CustomerContext = PageContext & UserContext;

/**
 * The first parameter of a use case for a shop's team. Only `requireMembership`
 * creates it, and every query of the use case is scoped by its `shop.id`.
 */
export interface ShopContext extends UserContext {
  shop: Shop;
  membership: Membership;
}
