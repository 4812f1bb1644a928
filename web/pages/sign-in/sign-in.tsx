import type { ReactNode } from 'react';
import { Page } from '@/components/layout/page';

export function SignInPage(): ReactNode {
  return (
    <Page title="Sign in" backPath="/">
      {null}
    </Page>
  );
}
