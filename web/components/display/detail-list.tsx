import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './detail-list.module.css';

interface DetailListProps {
  /** Omits the frame, for a list that is already inside a card. */
  isPlain?: boolean;
  children: ReactNode;
}

export function DetailList({
  isPlain = false,
  children,
}: DetailListProps): ReactNode {
  return <ul className={clsx(!isPlain && styles.frame)}>{children}</ul>;
}

interface DetailRowProps {
  icon: LucideIcon;
  title: ReactNode;
  children?: ReactNode;
}

export function DetailRow({
  icon: Icon,
  title,
  children,
}: DetailRowProps): ReactNode {
  return (
    <li className={styles.row}>
      <Icon size={20} />
      <div>
        <div className={styles.title}>{title}</div>
        {children}
      </div>
    </li>
  );
}
