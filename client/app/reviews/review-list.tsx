import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { QueryView } from '@/components/feedback/query-view';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import { useContentStyle } from '@/components/layout/scroll-content';
import { PagedList } from '@/components/lists/paged-list';
import type { ReviewPages } from '@/hooks/data/reviews';
import { ReviewCard } from './card/review-card';
import { useStyles } from './review-list-styles';
import { ReviewListSkeleton } from './reviews-skeleton';

interface ReviewListProps {
  query: UseInfiniteQueryResult<ReviewPages>;
  onRefresh: () => Promise<unknown>;
  /** Stays in place while `query` loads or fails. */
  header: ReactNode;
  emptyState: ReactNode;
}

export function ReviewList({
  query,
  onRefresh,
  header,
  emptyState,
}: ReviewListProps): ReactNode {
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);

  return (
    <PagedList
      query={query}
      subject="reviews"
      testID="review-list"
      data={query.data?.pages.flatMap((page) => page.items)}
      renderItem={({ item: review }) => (
        <View style={styles.item}>
          <ReviewCard review={review} />
        </View>
      )}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <QueryView
          query={query}
          subject="these reviews"
          skeleton={<ReviewListSkeleton />}
        >
          {() => emptyState}
        </QueryView>
      }
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}
