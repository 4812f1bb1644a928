import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function ServiceStep(): ReactNode {
  return (
    <Page title="ServiceStep" backPath="/">
      {null}
    </Page>
  );
}
