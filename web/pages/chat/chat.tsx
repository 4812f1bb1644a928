import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export default function ChatPage(): ReactNode {
  return (
    <Page title="ChatPage" backPath="/">
      {null}
    </Page>
  );
}
