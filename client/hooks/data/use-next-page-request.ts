import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/**
 * Returns a list's `onEndReached`. The list calls it once, and a refetch and a
 * page request cancel each other, so the request is kept until its page arrives.
 */
export function useNextPageRequest({
  data,
  hasNextPage,
  isSuccess,
  fetchStatus,
  fetchNextPage,
}: UseInfiniteQueryResult<InfiniteData<unknown>>): () => void {
  const pageCount = data?.pages.length ?? 0;
  const [requestedPageCount, setRequestedPageCount] = useState(0);
  const isPageMissing = hasNextPage && pageCount < requestedPageCount;
  const canFetch = isSuccess && fetchStatus === 'idle';

  // A finished request must not carry over when the list gets another query.
  if (requestedPageCount > 0 && !isPageMissing) setRequestedPageCount(0);

  useEffect(() => {
    if (isPageMissing && canFetch) void fetchNextPage();
  }, [isPageMissing, canFetch, fetchNextPage]);

  return () => setRequestedPageCount(pageCount + 1);
}
