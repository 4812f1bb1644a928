import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import { useFormatter } from '@/hooks/use-formatter';
import type { SlotPickerState } from './use-slot-picker';
import styles from './picker-footer.module.css';

interface PickerFooterProps {
  picker: SlotPickerState;
  serviceName: string;
  price: string;
  /** Shown until a time is selected. */
  placeholder: string;
  /** The button. */
  children: ReactNode;
}

export function PickerFooter({
  picker: { timezone, today, startAt },
  serviceName,
  price,
  placeholder,
  children,
}: PickerFooterProps): ReactNode {
  const formatter = useFormatter(timezone);
  return (
    <div className={styles.footer}>
      <div className={styles.summary}>
        <p className={styles.title}>
          <span className={styles.serviceName}>{serviceName}</span> · {price}
        </p>
        <p>
          {startAt ? formatter.formatDateTime(startAt, today) : placeholder}
        </p>
      </div>
      {children}
    </div>
  );
}

export function SlotTakenNotice(): ReactNode {
  return (
    <Notice tone="danger">
      <strong>That time was just taken.</strong> Please choose another.
    </Notice>
  );
}
