import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { usePublicPageQuery } from '@/hooks/data/shop-page';

/** Loads the shop's page for every route under `/book/:slug`. */
export function ShopLayout(): ReactNode {
  const { data: page } = usePublicPageQuery();
  return page && <Outlet context={page} />;
}
