import { getRecoveryInterval, NetworkError } from '@dayline/api-client';
import {
  QueryClient,
  type Query,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

const STALE_TIME_MS = 15_000;

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) =>
          failureCount < 1 && error instanceof NetworkError,
        retryDelay: 0,
        refetchOnReconnect: 'always',
        refetchInterval: getRecoveryInterval,
      },
      // An edit fails at once when offline; by default it would be sent later, unannounced.
      mutations: { networkMode: 'always' },
    },
  });
}

/** Skips the queries with `meta.isBackground`, unless a response from before the save is on its way. */
export function invalidateAfterSave(queryClient: QueryClient): void {
  void queryClient.invalidateQueries({
    predicate: (query) => !isIdleBackgroundQuery(query),
  });
}

/** Reads `meta` from each observer, because a screen can show a query that is also kept loaded in the background. */
export function isIdleBackgroundQuery({ observers, state }: Query): boolean {
  return (
    observers.length > 0 &&
    observers.every(({ options }) => options.meta?.isBackground) &&
    state.fetchStatus !== 'fetching'
  );
}

/** Like `invalidateQueries`, which alone would accept the response in flight of a first load or an inactive query. */
export async function refreshQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  // Cancelling changes the state that `filters` may depend on.
  const queries = new Set(queryClient.getQueryCache().findAll(filters));
  const predicate = (query: Query): boolean => queries.has(query);
  await queryClient.cancelQueries({ predicate });
  await queryClient.invalidateQueries({ predicate });
}

/** Edits the loaded queries under `queryKey`. Unlike `setQueriesData`, it makes none of them fresher. */
export function patchQueries<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data, queryKey: QueryKey) => Data,
): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { dataUpdatedAt, isInvalidated } = query.state;
    queryClient.setQueryData<Data>(
      query.queryKey,
      (data) => data && updateData(data, query.queryKey),
      { updatedAt: dataUpdatedAt },
    );
    if (isInvalidated) query.invalidate();
  }
}
