import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function TimeStep(): ReactNode {
  return (
    <Page title="TimeStep" backPath="/">
      {null}
    </Page>
  );
}
