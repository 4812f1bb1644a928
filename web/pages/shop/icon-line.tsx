import type { LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './icon-line.module.css';

interface IconLineProps {
  icon: LucideIcon;
  children: ReactNode;
}

export function IconLine({ icon: Icon, children }: IconLineProps): ReactNode {
  return (
    <p className={styles.line}>
      <Icon size={16} className={styles.icon} />
      <span>{children}</span>
    </p>
  );
}
