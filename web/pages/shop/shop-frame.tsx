import { CalendarDays, Search } from 'lucide-react';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Columns, type ColumnsProps } from '@/components/layout/columns';
import { Main } from '@/components/layout/main';
import { SiteHeader } from '@/components/layout/site-header';
import { BOOKINGS_PATH } from '@/navigation/paths';
import styles from './shop-frame.module.css';

interface ShopFrameProps extends ColumnsProps {
  documentTitle: string;
  cover: ReactNode;
  summary: ReactNode;
}

/** The layout of the shop's page and its skeleton. On a phone, links over the cover replace the site header. */
export function ShopFrame({
  documentTitle,
  cover,
  summary,
  ...columnsProps
}: ShopFrameProps): ReactNode {
  return (
    <>
      <SiteHeader isDesktopOnly />
      <Main documentTitle={documentTitle} className={styles.page}>
        <nav aria-label="Site" className={styles.coverLinks}>
          <Link to="/" aria-label="Find a shop">
            <Search size={18} />
          </Link>
          <Link to={BOOKINGS_PATH}>
            <CalendarDays size={18} />
            My bookings
          </Link>
        </nav>
        <div className={styles.cover}>{cover}</div>
        <div className={styles.summary}>{summary}</div>
        <Columns {...columnsProps} />
      </Main>
    </>
  );
}
