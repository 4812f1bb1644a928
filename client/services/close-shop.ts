import type { MembershipSummary } from '@dayline/core';
import type { QueryClient } from '@tanstack/react-query';
import type { SessionStore } from '@/stores/session-store';
import { getShopKey, MEMBERSHIPS_KEY } from './query-keys';

/** The part of `Runtime` that `closeShop` needs. */
interface ShopState {
  queryClient: QueryClient;
  sessionStore: SessionStore;
}

/**
 * Erases the cached data and membership of a shop that the user left, deleted
 * or lost access to. If that shop is open, the app returns to Shop picker.
 */
export function closeShop(
  { queryClient, sessionStore }: ShopState,
  shopId: string,
): void {
  const session = sessionStore.getState();
  if (session.shopId === shopId) session.selectShop(null);
  queryClient.removeQueries({ queryKey: getShopKey(shopId) });

  const otherMemberships = queryClient
    .getQueryData<MembershipSummary[]>(MEMBERSHIPS_KEY)
    ?.filter((membership) => membership.shopId !== shopId);
  if (otherMemberships?.length) {
    queryClient.setQueryData(MEMBERSHIPS_KEY, otherMemberships);
    void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
  } else {
    // An empty list would open Create shop, but a 403 can also mean a lower role.
    void queryClient.resetQueries({ queryKey: MEMBERSHIPS_KEY });
  }
}
