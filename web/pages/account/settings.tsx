import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function SettingsPage(): ReactNode {
  return (
    <Page title="SettingsPage" backPath="/">
      {null}
    </Page>
  );
}
