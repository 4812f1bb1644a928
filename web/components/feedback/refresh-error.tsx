import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import { Button } from '../controls/button';
import styles from './refresh-error.module.css';

interface RefreshErrorProps {
  /** Completes "Couldn't check for …". */
  subject: string;
  onRetry: () => Promise<unknown>;
}

/** Warns that the data on screen may be old. Offline, the banner does that. */
export function RefreshError({
  subject,
  onRetry,
}: RefreshErrorProps): ReactNode {
  if (!useIsOnline()) return null;
  return (
    <div role="alert" data-tone="warning" className={styles.error}>
      Couldn't check for {subject}.
      <Button variant="text" size="small" onClick={() => void onRetry()}>
        Try again
      </Button>
    </div>
  );
}
