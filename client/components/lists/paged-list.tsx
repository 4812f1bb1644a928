import type {
  InfiniteData,
  UseInfiniteQueryResult,
} from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { FlatList, type FlatListProps } from 'react-native';
import { useNextPageRequest } from '@/hooks/data/use-next-page-request';
import { NextPageFooter } from '../feedback/next-page-footer';

interface PagedListProps<Item> extends FlatListProps<Item> {
  query: UseInfiniteQueryResult<InfiniteData<unknown>>;
  /** Completes "Couldn't load more …", as in "customers". */
  subject: string;
}

/** A `FlatList` that loads the next page of `query` at its end. */
export function PagedList<Item>({
  query,
  subject,
  ...listProps
}: PagedListProps<Item>): ReactNode {
  const requestNextPage = useNextPageRequest(query);
  return (
    <FlatList
      ListFooterComponent={
        query.hasNextPage ? (
          <NextPageFooter
            subject={subject}
            hasFailed={query.isError && !query.isFetching}
            onRetry={() => void query.fetchNextPage()}
          />
        ) : null
      }
      onEndReached={query.hasNextPage ? requestNextPage : undefined}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...listProps}
    />
  );
}
