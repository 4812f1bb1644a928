import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function BookingDetailPage(): ReactNode {
  return (
    <Page title="BookingDetailPage" backPath="/">
      {null}
    </Page>
  );
}
