import type { ReactNode } from 'react';
import styles from './split-layout.module.css';

interface SplitLayoutProps {
  actions: ReactNode;
  children: ReactNode;
}

/** For more actions than a pinned footer holds: they follow the content on a phone, and are beside it on a desktop. */
export function SplitLayout({
  actions,
  children,
}: SplitLayoutProps): ReactNode {
  return (
    <div className={styles.layout}>
      <div className={styles.content}>{children}</div>
      <div className={styles.actions}>{actions}</div>
    </div>
  );
}
