import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function UnsubscribePage(): ReactNode {
  return (
    <Page title="UnsubscribePage" backPath="/">
      {null}
    </Page>
  );
}
