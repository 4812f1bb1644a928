import type { ReactNode } from 'react';
import styles from './summary-footer.module.css';

interface SummaryFooterProps {
  serviceName: string;
  price: string;
  detail: string;
  /** The button. */
  children: ReactNode;
}

/** On a phone, which has no summary card, puts two lines of summary beside the button. */
export function SummaryFooter({
  serviceName,
  price,
  detail,
  children,
}: SummaryFooterProps): ReactNode {
  return (
    <div className={styles.footer}>
      <div className={styles.summary}>
        <p className={styles.title}>
          <span className={styles.serviceName}>{serviceName}</span> · {price}
        </p>
        <p>{detail}</p>
      </div>
      {children}
    </div>
  );
}
