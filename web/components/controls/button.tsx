import clsx from 'clsx';
import { LoaderCircle, type LucideIcon } from 'lucide-react';
import type { ComponentProps, ReactNode } from 'react';
import { Link, type LinkProps } from 'react-router';
import { useIsOnline } from '@/hooks/use-is-online';
import styles from './button.module.css';

interface Appearance {
  variant?:
    'primary' | 'tinted' | 'outline' | 'danger' | 'dangerOutline' | 'text';
  size?: 'large' | 'small';
  icon?: LucideIcon;
}

interface ButtonProps extends Appearance, ComponentProps<'button'> {
  /** Shows progress and ignores presses, but keeps the focus. */
  isBusy?: boolean;
  /** Disables the button while the browser is offline. */
  requiresNetwork?: boolean;
}

const ICON_SIZE = 18;

export function Button({
  variant = 'primary',
  size = 'large',
  icon: Icon,
  isBusy = false,
  requiresNetwork = false,
  disabled,
  onClick,
  className,
  children,
  ...buttonProps
}: ButtonProps): ReactNode {
  const isOnline = useIsOnline();
  return (
    <button
      type="button"
      disabled={disabled || (requiresNetwork && !isOnline)}
      aria-busy={isBusy}
      // Enter in a field also clicks the form's submit button, so this stops a second submit too.
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      className={clsx(styles.button, styles[variant], styles[size], className)}
      {...buttonProps}
    >
      {isBusy ? (
        <LoaderCircle size={ICON_SIZE} className={styles.spinner} />
      ) : (
        Icon && <Icon size={ICON_SIZE} />
      )}
      {children}
    </button>
  );
}

export function ButtonLink({
  variant = 'primary',
  size = 'large',
  icon: Icon,
  className,
  children,
  ...linkProps
}: Appearance & LinkProps): ReactNode {
  return (
    <Link
      className={clsx(styles.button, styles[variant], styles[size], className)}
      {...linkProps}
    >
      {Icon && <Icon size={ICON_SIZE} />}
      {children}
    </Link>
  );
}
