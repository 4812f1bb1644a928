import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function ReviewPage(): ReactNode {
  return (
    <Page title="ReviewPage" backPath="/">
      {null}
    </Page>
  );
}
