import type { ReactNode } from 'react';
import styles from './picker-section.module.css';

interface PickerSectionProps {
  title: string;
  /** Icon buttons after the title. */
  actions?: ReactNode;
  children: ReactNode;
}

export function PickerSection({
  title,
  actions,
  children,
}: PickerSectionProps): ReactNode {
  return (
    <section className={styles.section}>
      <div className={styles.header}>
        <h2 className={styles.title}>{title}</h2>
        <div className={styles.actions}>{actions}</div>
      </div>
      {children}
    </section>
  );
}
