import type { PageLocator } from '@dayline/api-client';
import type { PublicPage } from '@dayline/core';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useOutletContext, useParams } from 'react-router';
import { api } from '@/services/api';
import { getShopKey } from '@/services/query-keys';
import { useAccessCode } from '@/stores/access-code-store';

/** The shop that the address names, with its stored access code. */
export function usePageLocator(): PageLocator {
  const slug = (useParams().slug ?? '').toLowerCase();
  return { slug, accessCode: useAccessCode(slug) };
}

export function usePublicPageQuery(): UseQueryResult<PublicPage> {
  const locator = usePageLocator();
  return useQuery({
    queryKey: getShopKey(locator.slug, 'page', locator.accessCode),
    queryFn: () => api.getPublicPage(locator),
  });
}

/** The loaded page, in any route under `ShopLayout`. */
export function usePublicPage(): PublicPage {
  return useOutletContext<PublicPage>();
}
