import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export function ShopPage(): ReactNode {
  return (
    <Page title="ShopPage" backPath="/">
      {null}
    </Page>
  );
}
