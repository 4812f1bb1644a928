import { getShopPath } from '@dayline/core';
import type { ReactNode } from 'react';
import { useMatch } from 'react-router';
import { SkeletonBlock } from '@/components/feedback/skeleton';
import { Page } from '@/components/layout/page';
import { usePageLocator } from '@/hooks/data/shop-page';
import { ServiceListSkeleton } from './services/service-list';
import { ShopFrame } from './shop-frame';

/** In the shape of the shop's page, or of a booking step. */
export function ShopSkeleton(): ReactNode {
  const { slug } = usePageLocator();
  const isShopPage = useMatch(getShopPath(':slug')) !== null;
  const columnsProps = {
    aside: <SkeletonBlock height={180} />,
    footer: <SkeletonBlock height={52} />,
    children: <ServiceListSkeleton />,
  };

  if (!isShopPage)
    return <Page title="Book" backPath={getShopPath(slug)} {...columnsProps} />;
  return (
    <ShopFrame
      documentTitle="Book"
      cover={<SkeletonBlock height="100%" borderRadius={0} />}
      summary={
        <>
          <h1 className="visually-hidden">Book an appointment</h1>
          <SkeletonBlock width={220} height={32} />
          <SkeletonBlock width={180} height={16} />
          <SkeletonBlock width={240} height={16} />
        </>
      }
      {...columnsProps}
    />
  );
}
