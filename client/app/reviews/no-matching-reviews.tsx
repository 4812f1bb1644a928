import type { ReactNode } from 'react';
import type { ButtonProps } from '@/components/controls/button';
import { EmptyState } from '@/components/feedback/empty-state';
import type { ReviewFilters } from '@/hooks/data/reviews';

interface NoMatchingReviewsProps {
  filters: ReviewFilters;
  onClearFilters: () => void;
}

/** The empty state of the list that `filters` select. */
export function NoMatchingReviews({
  filters,
  onClearFilters,
}: NoMatchingReviewsProps): ReactNode {
  const clearAction: ButtonProps = {
    label: 'Show all reviews',
    variant: 'tinted',
    onPress: onClearFilters,
  };
  if (filters.state === 'unanswered' && filters.rating === undefined) {
    return (
      <EmptyState
        icon="check"
        title="You're all caught up"
        message="No reviews are waiting for a reply."
        action={clearAction}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      tone="neutral"
      title="No reviews found"
      message="Nothing matches these filters."
      action={clearAction}
    />
  );
}
