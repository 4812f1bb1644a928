import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function DetailsStep(): ReactNode {
  return (
    <Page title="DetailsStep" backPath="/">
      {null}
    </Page>
  );
}
