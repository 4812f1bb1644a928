import type { ChatClient } from '@dayline/api-client';
import type { QueryClient } from '@tanstack/react-query';
import type { SessionStore } from '@/stores/session-store';
import { getCachedMemberships } from './cached-memberships';
import { clearImageCache } from './image-cache';
import { getShopKey, MEMBERSHIPS_KEY } from './query-keys';

/** The part of `Runtime` that this module needs. */
interface ShopState {
  chat: ChatClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
}

/**
 * Erases the cached data and membership of a shop that the user left, deleted
 * or lost access to. If that shop is open, the app returns to Shop picker.
 */
export function closeShop(state: ShopState, shopId: string): void {
  const session = state.sessionStore.getState();
  if (session.shopId === shopId) session.selectShop(null);
  eraseShopData(state, shopId);
  dropMembership(state.queryClient, shopId);
}

/** AsyncStorage follows the query cache, so this erases the offline data too. */
export function eraseShopData(
  { chat, queryClient }: ShopState,
  shopId: string,
): void {
  queryClient.removeQueries({ queryKey: getShopKey(shopId) });
  queryClient.getMutationCache().clear();
  chat.eraseThreads(shopId);
  clearImageCache();
}

function dropMembership(queryClient: QueryClient, shopId: string): void {
  const memberships = getCachedMemberships(queryClient) ?? [];
  const otherMemberships = memberships.filter(
    (membership) => membership.shopId !== shopId,
  );
  if (otherMemberships.length === memberships.length) return;
  if (otherMemberships.length > 0) {
    queryClient.setQueryData(MEMBERSHIPS_KEY, otherMemberships);
    void queryClient.invalidateQueries({ queryKey: MEMBERSHIPS_KEY });
  } else {
    // An empty list would open Create shop, but a 403 can also mean a lower role.
    void queryClient.resetQueries({ queryKey: MEMBERSHIPS_KEY });
  }
}
