import {
  formatMessageCaption,
  type Formatter,
  type MessagePhoto,
} from '@dayline/core';
import clsx from 'clsx';
import { useState, type ReactNode } from 'react';
import { Lightbox } from '@/components/display/lightbox';
import { ProtectedPhoto } from '@/components/display/photo';
import type { ThreadRow } from '@/hooks/data/chat';
import styles from './message-row.module.css';

interface MessageRowProps {
  row: Extract<ThreadRow, { kind: 'message' }>;
  formatter: Formatter;
}

export function MessageRow({ row, formatter }: MessageRowProps): ReactNode {
  const { message, isOwn, endsGroup, receipt } = row;
  const time = formatter.formatTime(message.createdAt);
  return (
    <li className={clsx(styles.row, isOwn && styles.own)}>
      <span className="visually-hidden">{isOwn ? 'You:' : 'The shop:'}</span>
      {message.photo && <PhotoButton photo={message.photo} />}
      {message.text && (
        <p dir="auto" className={styles.bubble}>
          {message.text}
        </p>
      )}
      {endsGroup && (
        <p className={styles.caption}>
          {message.senderName && `${message.senderName} · `}
          {formatMessageCaption(time, receipt)}
        </p>
      )}
    </li>
  );
}

function PhotoButton({ photo }: { photo: MessagePhoto }): ReactNode {
  const [isLightboxOpen, setIsLightboxOpen] = useState(false);
  return (
    <>
      <button
        type="button"
        aria-label="View photo"
        onClick={() => setIsLightboxOpen(true)}
        className={styles.photoButton}
      >
        <ProtectedPhoto
          url={photo.thumbnailUrl}
          alt=""
          className={styles.photo}
          style={{ aspectRatio: `${photo.width} / ${photo.height}` }}
        />
      </button>
      {isLightboxOpen && (
        <Lightbox
          photos={[photo]}
          isProtected
          onClose={() => setIsLightboxOpen(false)}
        />
      )}
    </>
  );
}
