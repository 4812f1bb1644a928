import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function SearchPage(): ReactNode {
  return (
    <Page title="SearchPage" backPath="/">
      {null}
    </Page>
  );
}
