import type { PublicReview } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { RatingStars } from '@/components/display/rating-stars';
import { usePublicPage } from '@/hooks/data/shop-page';
import { useFormatter } from '@/hooks/use-formatter';
import { FoldedText } from '../folded-text';
import styles from './review-list.module.css';

export function ReviewList({
  reviews,
}: {
  reviews: PublicReview[];
}): ReactNode {
  const formatter = useFormatter(usePublicPage().shop.timezone);
  return (
    <ul>
      {reviews.map(({ id, reviewerName, rating, text, reply, createdAt }) => (
        <li key={id} className={styles.review}>
          <div className={styles.header}>
            <Avatar name={reviewerName} size={40} />
            <div>
              <h3>{reviewerName}</h3>
              {formatter.formatDate(
                formatter.getDate(createdAt),
                'shortWithYear',
              )}
            </div>
            <RatingStars rating={rating} />
          </div>
          <FoldedText text={text} />
          {reply && (
            <div className={styles.reply}>
              <strong>Reply from the shop</strong>
              <FoldedText text={reply} />
            </div>
          )}
        </li>
      ))}
    </ul>
  );
}
