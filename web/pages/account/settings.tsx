import type { User } from '@dayline/core';
import { LogOut, Trash2 } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { Page } from '@/components/layout/page';
import { SplitLayout } from '@/components/layout/split-layout';
import { useSignOut, useUser } from '@/hooks/data/account';
import { BOOKINGS_PATH } from '@/navigation/paths';
import { DeleteAccountDialog } from './profile/delete-account-dialog';
import { NameForm } from './profile/name-form';
import { ReminderSwitch } from './profile/reminder-switch';
import styles from './settings.module.css';

export default function SettingsPage(): ReactNode {
  return (
    <Page title="Settings" backPath={BOOKINGS_PATH}>
      <SplitLayout actions={<AccountActions />}>
        <QueryView
          query={useUser()}
          subject="your settings"
          skeleton={
            <Skeleton>
              <SkeletonBlock height={184} />
              <SkeletonBlock height={120} />
            </Skeleton>
          }
        >
          {(user) => <Profile user={user} />}
        </QueryView>
      </SplitLayout>
    </Page>
  );
}

function Profile({ user }: { user: User }): ReactNode {
  return (
    <>
      <div className={styles.card}>
        <div className={styles.account}>
          <Avatar name={user.displayName || user.email} size={56} />
          <p>
            Signed in as <strong className={styles.email}>{user.email}</strong>
          </p>
        </div>
        <NameForm displayName={user.displayName} />
      </div>
      <div className={styles.card}>
        <ReminderSwitch isOn={user.reminderEmails} />
      </div>
    </>
  );
}

function AccountActions(): ReactNode {
  const signOut = useSignOut();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  return (
    <>
      <Button
        variant="outline"
        icon={LogOut}
        isBusy={signOut.isPending}
        onClick={() => signOut.mutate()}
      >
        Sign out
      </Button>
      <Button
        variant="dangerOutline"
        icon={Trash2}
        requiresNetwork
        onClick={() => setIsDialogOpen(true)}
      >
        Delete account
      </Button>
      {isDialogOpen && (
        <DeleteAccountDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </>
  );
}
