import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function ReschedulePage(): ReactNode {
  return (
    <Page title="ReschedulePage" backPath="/">
      {null}
    </Page>
  );
}
