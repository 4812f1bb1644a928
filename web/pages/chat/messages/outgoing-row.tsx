import clsx from 'clsx';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import type { ChatThread, OutgoingMessage } from '@/hooks/data/chat';
import { describeError } from '@/services/error-messages';
import styles from './message-row.module.css';

interface OutgoingRowProps {
  message: OutgoingMessage;
  thread: ChatThread;
}

export function OutgoingRow({ message, thread }: OutgoingRowProps): ReactNode {
  const { clientId, text, photo, error } = message;
  return (
    <li className={clsx(styles.row, styles.own, error && styles.failed)}>
      {photo && (
        <img
          src={photo.previewUri}
          alt="Your attachment"
          className={clsx(styles.photo, styles.preview)}
        />
      )}
      {text && (
        <p dir="auto" className={styles.bubble}>
          {text}
        </p>
      )}
      <p className={styles.caption}>
        {error ? `Not sent. ${describeError(error)}` : 'Sending…'}
      </p>
      {error && (
        <div className={styles.actions}>
          <Button
            variant="dangerOutline"
            size="small"
            onClick={() => thread.outbox.discardMessage(clientId)}
          >
            Delete
          </Button>
          <Button
            size="small"
            requiresNetwork
            onClick={() => thread.outbox.retryMessage(clientId)}
          >
            Retry
          </Button>
        </div>
      )}
    </li>
  );
}
