import { describePageOpenStatus } from '@dayline/core';
import { Clock, MapPin } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { IconLine } from '../icon-line';
import { RatingLine } from './rating-line';
import styles from './shop-summary.module.css';

export function ShopSummary(): ReactNode {
  const { shop, rating, hours } = usePublicPage();
  return (
    <>
      <h1 className={styles.name}>{shop.name}</h1>
      <div className={styles.details}>
        <RatingLine rating={rating} />
        {shop.addressText && (
          <IconLine icon={MapPin}>{shop.addressText}</IconLine>
        )}
        {hours.length > 0 && <OpenStatus />}
      </div>
    </>
  );
}

function OpenStatus(): ReactNode {
  const page = usePublicPage();
  const formatter = useFormatter(page.shop.timezone);
  const { today, minuteOfDay } = useNow(page.shop.timezone);
  const now = { date: today, minuteOfDay };
  const status = describePageOpenStatus(page, now, formatter);
  return (
    <IconLine icon={Clock}>
      <strong className={status.isOpen ? styles.open : styles.closed}>
        {status.firstWord}
      </strong>{' '}
      {status.remainder}
    </IconLine>
  );
}
