import type { PageLocator } from '@dayline/api-client';
import {
  hasErrorCode,
  type PublicPage,
  type PublicReview,
} from '@dayline/core';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useLocation, useOutletContext, useParams } from 'react-router';
import { api } from '@/services/api';
import { getShopKey } from '@/services/query-keys';
import { storeAccessCode, useAccessCode } from '@/stores/access-code-store';
import { usePagedList } from './paged-list';

const REVIEW_PAGE_SIZE = 20;

/** The shop that the address names, with its stored access code. */
export function usePageLocator(): PageLocator {
  const slug = (useParams().slug ?? '').toLowerCase();
  return { slug, accessCode: useAccessCode(slug) };
}

/** The data is null when the shop requires an access code, so a refusal replaces a cached page. */
export function usePublicPageQuery(): UseQueryResult<PublicPage | null> {
  const locator = usePageLocator();
  const queryCache = useQueryClient().getQueryCache();
  const query = useQuery({
    queryKey: getShopKey(locator.slug, 'page', locator.accessCode),
    queryFn: () => loadPublicPage(locator),
    // A code is checked again whenever the visitor returns to the page or to its tab.
    ...(locator.accessCode && { staleTime: 0, gcTime: 0 }),
  });
  const { refetch } = query;
  const { pathname } = useLocation();

  // The booking steps share the loaded page, so each checks the code too.
  useEffect(() => {
    if (locator.accessCode) void refetch({ cancelRefetch: false });
  }, [locator.accessCode, pathname, refetch]);

  // A request for slots or reviews may be the first to find the code deactivated.
  useEffect(
    () =>
      queryCache.subscribe((event) => {
        if (event.type !== 'updated' || event.action.type !== 'error') return;
        if (hasErrorCode(event.action.error, 'access_code_required'))
          void refetch();
      }),
    [queryCache, refetch],
  );
  return query;
}

async function loadPublicPage(
  locator: PageLocator,
): Promise<PublicPage | null> {
  try {
    return await api.getPublicPage(locator);
  } catch (error) {
    if (!hasErrorCode(error, 'access_code_required')) throw error;
    // Sending a code that the shop has changed would count toward the limit on unknown codes.
    if (locator.accessCode) storeAccessCode(locator.slug, null);
    return null;
  }
}

/** The loaded page, in any route under `ShopLayout`. */
export function usePublicPage(): PublicPage {
  return useOutletContext<PublicPage>();
}

/** Takes a normalized code, and stores it if the server accepts it. */
export function useEnterAccessCode(): UseMutationResult<void, Error, string> {
  const { slug } = usePageLocator();
  return useMutation({
    mutationFn: (code) => api.enterAccessCode(slug, { code }),
    onSuccess: (_result, code) => storeAccessCode(slug, code),
  });
}

export function usePublicReviews(): UseInfiniteQueryResult<PublicReview[]> {
  const locator = usePageLocator();
  return usePagedList(getShopKey(locator.slug, 'reviews'), (cursor) =>
    api.listPublicReviews(locator, { cursor, limit: REVIEW_PAGE_SIZE }),
  );
}
