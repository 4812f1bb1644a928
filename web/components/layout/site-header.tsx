import clsx from 'clsx';
import { CalendarDays } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import logoUrl from '@/assets/logo.svg';
import { BOOKINGS_PATH } from '@/navigation/paths';
import { ButtonLink } from '../controls/button';
import styles from './site-header.module.css';

export function SiteHeader({
  isDesktopOnly = false,
}: {
  isDesktopOnly?: boolean;
}): ReactNode {
  return (
    <header
      className={clsx(styles.header, isDesktopOnly && styles.desktopOnly)}
    >
      <nav aria-label="Site" className={styles.content}>
        <Link to="/" className={styles.brand}>
          <img src={logoUrl} alt="" width={28} height={28} />
          Dayline
        </Link>
        <ButtonLink
          to={BOOKINGS_PATH}
          variant="outline"
          size="small"
          icon={CalendarDays}
        >
          My bookings
        </ButtonLink>
      </nav>
    </header>
  );
}
