import { Smartphone } from 'lucide-react';
import type { ReactNode } from 'react';
import { useLocation } from 'react-router';
import { ButtonLink } from '@/components/controls/button';
import { MessagePage } from '@/components/layout/message-page';

/** The team's emails link here, because mail apps remove links to an app's own URL scheme. */
export default function OpenAppPage(): ReactNode {
  const { search } = useLocation();
  return (
    <MessagePage
      icon={Smartphone}
      title="Continue in the app"
      message="Your shop's bookings, messages and reviews are in the Dayline app. Open this link on your phone."
    >
      <ButtonLink to={`dayline://open${search}`}>Open Dayline</ButtonLink>
    </MessagePage>
  );
}
