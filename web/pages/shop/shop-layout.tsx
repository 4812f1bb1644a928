import { hasErrorCode } from '@dayline/core';
import { CloudOff, Store } from 'lucide-react';
import type { ReactNode } from 'react';
import { Outlet } from 'react-router';
import { Button, ButtonLink } from '@/components/controls/button';
import { MessagePage } from '@/components/layout/message-page';
import { usePublicPageQuery } from '@/hooks/data/shop-page';
import { describeError } from '@/services/error-messages';
import { AccessCodePage } from './access-code';
import { ShopSkeleton } from './shop-skeleton';

/** Loads the shop's page for every route under `/book/:slug`. */
export function ShopLayout(): ReactNode {
  const { data: page, error, refetch } = usePublicPageQuery();

  if (hasErrorCode(error, 'not_found')) {
    return (
      <MessagePage
        icon={Store}
        title="We can't find this shop"
        message="The link may be out of date, or the shop isn't taking bookings online."
      >
        <ButtonLink to="/">Find a shop</ButtonLink>
      </MessagePage>
    );
  }
  if (page === null) return <AccessCodePage />;
  if (page) return <Outlet context={page} />;
  if (!error) return <ShopSkeleton />;
  return (
    <MessagePage
      icon={CloudOff}
      tone="neutral"
      title="Couldn't load this shop"
      message={describeError(error)}
    >
      <Button onClick={() => void refetch()}>Try again</Button>
    </MessagePage>
  );
}
