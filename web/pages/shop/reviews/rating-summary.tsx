import { formatCount } from '@dayline/core';
import type { ReactNode } from 'react';
import { RatingStars } from '@/components/display/rating-stars';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import styles from './rating-summary.module.css';

export function RatingSummary(): ReactNode {
  const { shop, rating } = usePublicPage();
  const formatter = useFormatter(shop.timezone);
  if (rating.average === null) return null;
  return (
    <div className={styles.summary}>
      <strong className={styles.average}>
        {formatter.formatRating(rating.average)}
      </strong>
      <div>
        <RatingStars rating={rating.average} size={18} />
        <p>From {formatCount(rating.count, 'completed visit')}</p>
      </div>
    </div>
  );
}
