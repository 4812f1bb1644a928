import type { Membership, Shop, User } from '@dayline/core';
import type { ServerDependencies } from '../dependencies';
import type { Caller } from '../models/sessions';

/** The first parameter of a use case that anyone may call. */
export interface RequestContext extends ServerDependencies {
  ipAddress: string;
  /** Null without a valid session token. */
  caller: Caller | null;
}

/** The first parameter of a use case for a signed-in user. Only `requireUser` creates it. */
export interface UserContext extends RequestContext {
  user: User;
  tokenHash: string;
}

/**
 * The first parameter of a use case for a shop's team. Only `requireMembership`
 * creates it, and every query of the use case is scoped by its `shop.id`.
 */
export interface ShopContext extends UserContext {
  shop: Shop;
  membership: Membership;
}
