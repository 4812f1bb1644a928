import clsx from 'clsx';
import type { LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import styles from './icon-button.module.css';

interface IconProps {
  icon: LucideIcon;
  label: string;
}

const ICON_SIZE = 22;

export function IconButton({
  icon: Icon,
  label,
  className,
  ...buttonProps
}: IconProps & ComponentProps<'button'>): ReactNode {
  return (
    <button
      type="button"
      aria-label={label}
      className={clsx(styles.button, className)}
      {...buttonProps}
    >
      <Icon size={ICON_SIZE} />
    </button>
  );
}

export function IconLink({
  icon: Icon,
  label,
  className,
  ...linkProps
}: IconProps & LinkProps): ReactNode {
  return (
    <Link
      aria-label={label}
      className={clsx(styles.button, className)}
      {...linkProps}
    >
      <Icon size={ICON_SIZE} />
    </Link>
  );
}
