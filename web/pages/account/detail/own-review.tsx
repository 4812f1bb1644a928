import type { CustomerBooking } from '@dayline/core';
import type { ReactNode } from 'react';
import { RatingStars } from '@/components/display/rating-stars';
import { ShopQuote } from './shop-quote';
import styles from './own-review.module.css';

interface OwnReviewProps {
  review: NonNullable<CustomerBooking['review']>;
  shop: CustomerBooking['shop'];
}

export function OwnReview({ review, shop }: OwnReviewProps): ReactNode {
  return (
    <section aria-label="Your review" className={styles.review}>
      <div className={styles.titleBar}>
        <h3>Your review</h3>
        <RatingStars rating={review.rating} size={18} />
      </div>
      {review.text && <p dir="auto">{review.text}</p>}
      {review.reply && (
        <ShopQuote title={`Reply from ${shop.name}`} text={review.reply} />
      )}
    </section>
  );
}
