import { useState, type ReactNode } from 'react';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { combineQueries, ignoreNextPage } from '@/hooks/data/loadable';
import {
  useReviewPages,
  useReviewSummary,
  type ReviewFilters,
} from '@/hooks/data/reviews';
import type { ScreenProps } from '@/navigation/types';
import { NoMatchingReviews } from './no-matching-reviews';
import { RatingCard } from './rating-card';
import { ReviewFilterBar } from './review-filter-bar';
import { ReviewList } from './review-list';
import { ReviewsSkeleton } from './reviews-skeleton';

export function ReviewsScreen({
  navigation,
}: ScreenProps<'Reviews'>): ReactNode {
  const [filters, setFilters] = useState<ReviewFilters>({});
  const summaryQuery = useReviewSummary();
  const pagesQuery = useReviewPages(filters);
  const query = combineQueries({
    summary: summaryQuery,
    pages: ignoreNextPage(pagesQuery),
  });

  return (
    <Screen header={<StackHeader title="Reviews" />} query={query}>
      <QueryView
        query={summaryQuery}
        subject="your reviews"
        skeleton={<ReviewsSkeleton />}
      >
        {(summary) =>
          summary.count + summary.hiddenCount === 0 ? (
            <ScrollContent onRefresh={query.refetch}>
              <EmptyState
                icon="star"
                tone="warning"
                title="No reviews yet"
                message="Customers can review a visit once you mark their booking as completed."
                action={{
                  label: 'Share your booking link',
                  icon: 'share',
                  onPress: () => navigation.navigate('BookingLink'),
                }}
              />
            </ScrollContent>
          ) : (
            <ReviewList
              query={pagesQuery}
              onRefresh={query.refetch}
              header={
                <>
                  <RatingCard summary={summary} />
                  <ReviewFilterBar filters={filters} onChange={setFilters} />
                </>
              }
              emptyState={
                <NoMatchingReviews
                  filters={filters}
                  onClearFilters={() => setFilters({})}
                />
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
