import type { PublicReview } from './schemas/shop/public-page';
import type { Review, ReviewSummary } from './schemas/shop/review';

const RATINGS_DESCENDING = [5, 4, 3, 2, 1];

const ANONYMOUS_REVIEWER_NAME = 'Customer';

/** Letters with inner hyphens, apostrophes and Persian non-joiners, or initials such as "J.R.". */
const NAME_WORD = /^(\p{L}[\p{L}\p{M}'’\u200C-]*\.?|(\p{Lu}\.)+)$/u;

/** A full name in these scripts is one word. */
const UNSPACED_SCRIPT = /^[\p{Script=Han}\p{Script=Hangul}]/u;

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
function abbreviateName(customerName: string): string {
  const [firstName, ...otherNames] = listNameWords(customerName);
  if (!firstName) return ANONYMOUS_REVIEWER_NAME;
  if (UNSPACED_SCRIPT.test(firstName)) return toInitial(firstName);
  const lastName = otherNames.at(-1);
  return lastName ? `${firstName} ${toInitial(lastName)}` : firstName;
}

/**
 * The team may have typed contact details or a remark, as in "Nora (owes $20)",
 * so the name ends before the first word that cannot be part of one.
 */
function listNameWords(customerName: string): string[] {
  const words = customerName.split(/\s*(?=[(,])|\s+/);
  const isSurnameFirst = words[1]?.startsWith(',');
  if (isSurnameFirst) return [];
  const endIndex = words.findIndex((word) => !NAME_WORD.test(word));
  return endIndex === -1 ? words : words.slice(0, endIndex);
}

function toInitial([firstLetter = '']: string): string {
  return `${firstLetter.toUpperCase()}.`;
}

function sumCounts(counts: ReviewCount[]): number {
  return counts.reduce((sum, { count }) => sum + count, 0);
}
