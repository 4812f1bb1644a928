import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function BookingsPage(): ReactNode {
  return (
    <Page title="BookingsPage" backPath="/">
      {null}
    </Page>
  );
}
