import { formatCount, type Rating } from '@dayline/core';
import { Star } from 'lucide-react';
import type { ReactNode } from 'react';
import { RatingStars } from '@/components/display/rating-stars';
import { useFormatter } from '@/hooks/use-formatter';
import { IconLine } from '../icon-line';
import styles from './rating-line.module.css';

export function RatingLine({ rating }: { rating: Rating }): ReactNode {
  // A search result has no timezone, and a rating needs none.
  const formatter = useFormatter('UTC');
  if (rating.average === null)
    return <IconLine icon={Star}>Not rated yet</IconLine>;
  return (
    <p className={styles.line}>
      <RatingStars rating={rating.average} />
      <strong>{formatter.formatRating(rating.average)}</strong> (
      {formatCount(rating.count, 'review')})
    </p>
  );
}
