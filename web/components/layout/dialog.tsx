import { X } from 'lucide-react';
import type { ReactNode } from 'react';
import { IconButton } from '../controls/icon-button';
import { Modal } from './modal';
import styles from './dialog.module.css';

interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet on a phone and a centred card on a desktop. It is open while it is mounted. */
export function Dialog({ title, onClose, children }: DialogProps): ReactNode {
  return (
    <Modal aria-label={title} onClose={onClose} className={styles.dialog}>
      <div className={styles.titleBar}>
        <h2>{title}</h2>
        <IconButton icon={X} label="Close" onClick={onClose} />
      </div>
      <div className={styles.content}>{children}</div>
    </Modal>
  );
}
