import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { useSignOut } from '@/hooks/data/account';
import styles from './account-row.module.css';

export function AccountRow({ email }: { email: string }): ReactNode {
  const signOut = useSignOut();
  return (
    <div className={styles.row}>
      <p className={styles.text}>
        Signed in as <strong>{email}</strong>
      </p>
      <Button
        variant="text"
        size="small"
        isBusy={signOut.isPending}
        onClick={() => signOut.mutate()}
      >
        Not you?
      </Button>
    </div>
  );
}
