import { CalendarSearch } from 'lucide-react';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { MessagePage } from '@/components/layout/message-page';
import { useSignOut, useUser } from '@/hooks/data/account';

/** The server answers alike for another account's booking and for an unknown one. */
export function BookingNotFoundPage(): ReactNode {
  const { data: user } = useUser();
  const signOut = useSignOut();
  const account = user ? ` You're signed in as ${user.email}.` : '';
  return (
    <MessagePage
      icon={CalendarSearch}
      title="This booking isn't in your account"
      message={`It may have been made with another email address.${account}`}
    >
      <Button isBusy={signOut.isPending} onClick={() => signOut.mutate()}>
        Sign in with another email
      </Button>
    </MessagePage>
  );
}
