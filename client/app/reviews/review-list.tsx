import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { NextPageFooter } from '@/components/feedback/next-page-footer';
import { QueryView } from '@/components/feedback/query-view';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import { useContentStyle } from '@/components/layout/scroll-content';
import type { ReviewPages } from '@/hooks/data/reviews';
import { useNextPageRequest } from '@/hooks/data/use-next-page-request';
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
  const { data, hasNextPage, isError, isFetching, fetchNextPage } = query;
  const styles = useStyles();
  const contentStyle = useContentStyle();
  const refreshControl = useRefreshControl(onRefresh);
  const requestNextPage = useNextPageRequest(query);

  return (
    <FlatList
      testID="review-list"
      data={data?.pages.flatMap((page) => page.items)}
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
      ListFooterComponent={
        hasNextPage ? (
          <NextPageFooter
            subject="reviews"
            hasFailed={isError && !isFetching}
            onRetry={() => void fetchNextPage()}
          />
        ) : null
      }
      onEndReached={hasNextPage ? requestNextPage : undefined}
      refreshControl={refreshControl}
      contentContainerStyle={[contentStyle, styles.content]}
    />
  );
}
