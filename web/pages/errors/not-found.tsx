import { Compass } from 'lucide-react';
import type { ReactNode } from 'react';
import { ButtonLink } from '@/components/controls/button';
import { MessagePage } from '@/components/layout/message-page';

export function NotFoundPage(): ReactNode {
  return (
    <MessagePage
      icon={Compass}
      title="This page doesn't exist"
      message="The link may be incomplete or out of date."
    >
      <ButtonLink to="/">Find a shop</ButtonLink>
    </MessagePage>
  );
}
