import type { MembershipSummary, Shop } from '@dayline/core';
import { createContext, use } from 'react';

export interface CurrentShop {
  shop: Shop;
  membership: MembershipSummary;
}

export const CurrentShopContext = createContext<CurrentShop | null>(null);

/** For the screens of an open shop, which the navigator mounts only once it has loaded. */
export function useCurrentShop(): CurrentShop {
  const currentShop = use(CurrentShopContext);
  if (!currentShop)
    throw new Error('useCurrentShop was called with no shop open');
  return currentShop;
}
