import type { UseInfiniteQueryResult } from '@tanstack/react-query';

/** The part of a query's result that a screen needs to choose its state. */
export interface Loadable<Data> {
  data: Data | undefined;
  error: Error | null;
  isFetching: boolean;
  /** 0 until there is data. */
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

/** For the banner: leaves out a later page that is loading or failed, which the list's footer reports. */
export function ignoreNextPage<Data>(
  query: UseInfiniteQueryResult<Data>,
): Loadable<Data> {
  return {
    ...query,
    isFetching: query.isRefetching,
    error: query.isRefetchError ? query.error : null,
  };
}

/** Joins queries into one whose `data` has the same keys, once all of them have loaded. */
export function combineQueries<Data extends object>(queries: {
  [Key in keyof Data]: Loadable<Data[Key]>;
}): Loadable<Data> {
  const entries = Object.entries<Loadable<unknown>>(queries);
  const results = entries.map(([, result]) => result);
  const hasAllData = results.every((result) => result.data !== undefined);
  // Object.fromEntries forgets which key has which type.
  const data = Object.fromEntries(
    entries.map(([key, result]) => [key, result.data]),
  ) as Data;
  return {
    data: hasAllData ? data : undefined,
    error: results.find((result) => result.error)?.error ?? null,
    isFetching: results.some((result) => result.isFetching),
    dataUpdatedAt: Math.min(...results.map((result) => result.dataUpdatedAt)),
    refetch: () => Promise.all(results.map((result) => result.refetch())),
  };
}
