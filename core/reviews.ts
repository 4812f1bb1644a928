import type { PublicReview } from './schemas/public-page';
import type { Review, ReviewSummary } from './schemas/review';

const RATINGS_DESCENDING = [5, 4, 3, 2, 1];

/** How many of a shop's reviews have these three values. */
export interface ReviewCount {
  rating: number;
  hidden: boolean;
  hasReply: boolean;
  count: number;
}

export function summarizeReviews(counts: ReviewCount[]): ReviewSummary {
  const visibleCounts = counts.filter(({ hidden }) => !hidden);
  const visibleCount = sumCounts(visibleCounts);
  const ratingSum = visibleCounts.reduce(
    (sum, { rating, count }) => sum + rating * count,
    0,
  );
  return {
    average: visibleCount === 0 ? null : ratingSum / visibleCount,
    count: visibleCount,
    distribution: RATINGS_DESCENDING.map((rating) => ({
      rating,
      count: sumCounts(visibleCounts.filter((row) => row.rating === rating)),
    })),
    unansweredCount: sumCounts(visibleCounts.filter((row) => !row.hasReply)),
    hiddenCount: sumCounts(counts) - visibleCount,
  };
}

export function toPublicReview(review: Review): PublicReview {
  const { id, rating, text, reply, repliedAt, createdAt } = review;
  const reviewerName = abbreviateName(review.customerName);
  return { id, rating, text, reply, repliedAt, createdAt, reviewerName };
}

/** "Nora Jane Whitfield" becomes "Nora W.". */
function abbreviateName(name: string): string {
  const [firstName = '', ...otherNames] = name.split(/\s+/);
  const [initial] = otherNames.at(-1) ?? '';
  return initial ? `${firstName} ${initial.toUpperCase()}.` : firstName;
}

function sumCounts(counts: ReviewCount[]): number {
  return counts.reduce((sum, { count }) => sum + count, 0);
}
