import type { List } from '@dayline/core';
import {
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

/** Loads a list page by page. The data is the items of all loaded pages. */
export function usePagedList<Item>(
  queryKey: QueryKey,
  loadPage: (cursor: string | undefined) => Promise<List<Item>>,
): UseInfiniteQueryResult<Item[]> {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam: cursor }: { pageParam: string | undefined }) =>
      loadPage(cursor),
    initialPageParam: undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}
