import { WifiOff } from 'lucide-react';
import type { ReactNode } from 'react';
import { useIsOnline } from '@/hooks/use-is-online';
import styles from './offline-banner.module.css';

export function OfflineBanner(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <p role="status" className={styles.banner}>
      <WifiOff size={16} />
      You're offline. Reconnect to make changes.
    </p>
  );
}
