import { INTEGER_BOUNDS } from '@dayline/core';
import { Star } from 'lucide-react';
import type { ReactNode } from 'react';
import styles from './rating-stars.module.css';

const MAX_RATING = INTEGER_BOUNDS.rating.max;

export function RatingStars({
  rating,
  size = 15,
}: {
  rating: number;
  size?: number;
}): ReactNode {
  const filledCount = Math.round(rating);
  return (
    <span
      role="img"
      aria-label={`${filledCount} of ${MAX_RATING} stars`}
      className={styles.stars}
    >
      {Array.from({ length: MAX_RATING }, (_, index) => (
        <Star
          key={index}
          size={size}
          fill="currentColor"
          className={index < filledCount ? styles.filled : undefined}
        />
      ))}
    </span>
  );
}
