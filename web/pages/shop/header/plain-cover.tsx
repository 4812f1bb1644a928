import { getAvatarTone, getInitials } from '@dayline/core';
import type { ReactNode } from 'react';
import styles from './plain-cover.module.css';

/** The cover of a shop that has no photo. */
export function PlainCover({ shopName }: { shopName: string }): ReactNode {
  return (
    <div
      aria-hidden
      data-plain-cover
      data-tone={getAvatarTone(shopName)}
      className={styles.cover}
    >
      <span className={styles.monogram}>{getInitials(shopName, 1)}</span>
    </div>
  );
}
