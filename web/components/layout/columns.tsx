import clsx from 'clsx';
import type { ReactNode } from 'react';
import styles from './columns.module.css';

export interface ColumnsProps {
  /** Shown on a desktop only, in the card of the second column. */
  aside?: ReactNode;
  /** The main action: pinned to the bottom on a phone, and under `aside` on a desktop. */
  footer?: ReactNode;
  children: ReactNode;
}

/** One column on a phone, and two on a desktop. */
export function Columns({ aside, footer, children }: ColumnsProps): ReactNode {
  return (
    <div className={styles.columns}>
      <div className={styles.content}>{children}</div>
      {Boolean(aside || footer) && (
        <div className={clsx(styles.panel, !footer && styles.desktopOnly)}>
          {Boolean(aside) && <div className={styles.desktopOnly}>{aside}</div>}
          {footer}
        </div>
      )}
    </div>
  );
}
