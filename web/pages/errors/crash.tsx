import { CloudOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { MessagePage } from '@/components/layout/message-page';

/** Shown for a render error, and when a page's code cannot be downloaded: offline, or after a new release. */
export function CrashPage(): ReactNode {
  return (
    <MessagePage
      icon={CloudOff}
      tone="neutral"
      title="Couldn't open this page"
      message="Check your connection and try again. Your bookings are safe."
    >
      <Button onClick={() => location.reload()}>Try again</Button>
    </MessagePage>
  );
}
