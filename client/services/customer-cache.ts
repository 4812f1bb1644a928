/** Keeps what this phone holds of a customer in step with an edit, a merge or an erasure. */
import type {
  Booking,
  CustomerProfile,
  CustomerProfileDetail,
  List,
} from '@dayline/core';
import type {
  InfiniteData,
  Query,
  QueryClient,
  QueryFilters,
} from '@tanstack/react-query';
import { clearImageCache } from './image-cache';
import { eraseOrphanedDrafts } from './offline/chat-drafts';
import { patchQueries, refreshQueries } from './query-client';
import { getKeyName, getShopKey } from './query-keys';
import type { Runtime } from './runtime';

/** The queries, other than 'customers', whose data holds a customer's details. */
const DEPENDENT_QUERY_NAMES = new Set<unknown>([
  'booking',
  'booking-conflicts',
  'booking-pages',
  'conversations',
  'day-bookings',
  'preview',
  'requests',
  'review-pages',
]);

/** Makes the profile and the lists show `profile` before they refetch, and refetches the stored days that hold its summary. */
export function cacheCustomer(
  queryClient: QueryClient,
  shopId: string,
  profile: CustomerProfileDetail,
): void {
  const { id } = profile;
  queryClient.setQueryData(getShopKey(shopId, 'customers', id), profile);
  patchLists(queryClient, shopId, (items) =>
    items.map((item) => (item.id === id ? profile : item)),
  );
  void queryClient.invalidateQueries({
    queryKey: getShopKey(shopId, 'day-bookings'),
    predicate: ({ queryKey }) =>
      (queryClient.getQueryData<Booking[]>(queryKey) ?? []).some(
        ({ customerProfileId }) => customerProfileId === id,
      ),
  });
}

/** For a profile that no longer exists. What is on screen or stored offline stays until it has refetched. */
export function dropCachedCustomer(
  queryClient: QueryClient,
  shopId: string,
  profileId: string,
): void {
  removeUnusedCopies(queryClient, shopId, profileId);
  void refreshQueries(queryClient, getDependentFilters(shopId));
}

/**
 * Unlike `dropCachedCustomer`, waits for no response. AsyncStorage follows the
 * query cache. The caller must close the screens of single bookings and threads.
 */
export function eraseCachedCustomer(
  { api, chat, queryClient }: Runtime,
  shopId: string,
  profileId: string,
): void {
  removeUnusedCopies(queryClient, shopId, profileId);
  // A reset would restore `initialData`, which is a copy from a list.
  queryClient.removeQueries({
    queryKey: getShopKey(shopId),
    predicate: (query) =>
      isDependentQuery(query) && 'initialData' in query.options,
  });
  void queryClient.resetQueries(getDependentFilters(shopId));
  void queryClient.resetQueries({
    queryKey: getShopKey(shopId, 'customers', profileId),
  });
  queryClient.getMutationCache().clear();
  chat.unloadThreads();
  eraseOrphanedDrafts({ api, chat, queryClient });
  clearImageCache();
}

function removeUnusedCopies(
  queryClient: QueryClient,
  shopId: string,
  profileId: string,
): void {
  queryClient.removeQueries({
    ...getDependentFilters(shopId),
    type: 'inactive',
  });
  queryClient.removeQueries({
    queryKey: getShopKey(shopId, 'customers'),
    type: 'inactive',
  });
  patchLists(queryClient, shopId, (items) =>
    items.filter(({ id }) => id !== profileId),
  );
}

function patchLists(
  queryClient: QueryClient,
  shopId: string,
  updateItems: (items: CustomerProfile[]) => CustomerProfile[],
): void {
  patchQueries<InfiniteData<List<CustomerProfile>>>(
    queryClient,
    getShopKey(shopId, 'customers', 'pages'),
    (data) => ({
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: updateItems(page.items),
      })),
    }),
  );
}

function getDependentFilters(shopId: string): QueryFilters {
  return { queryKey: getShopKey(shopId), predicate: isDependentQuery };
}

function isDependentQuery({ queryKey }: Query): boolean {
  return DEPENDENT_QUERY_NAMES.has(getKeyName(queryKey));
}
