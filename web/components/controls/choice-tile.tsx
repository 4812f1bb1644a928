import clsx from 'clsx';
import type { ComponentProps, ReactNode } from 'react';
import styles from './choice-tile.module.css';

interface ChoiceTileProps extends ComponentProps<'input'> {
  /** What a screen reader says in place of `children`. */
  label: string;
  isMuted?: boolean;
}

/** A radio drawn as a tile. A `<small>` among its children is a caption. */
export function ChoiceTile({
  label,
  isMuted = false,
  className,
  children,
  ...inputProps
}: ChoiceTileProps): ReactNode {
  return (
    <label className={clsx(styles.tile, isMuted && styles.muted, className)}>
      <span aria-hidden className={styles.content}>
        {children}
      </span>
      <input
        type="radio"
        aria-label={label}
        className="covering-input"
        {...inputProps}
      />
    </label>
  );
}
