import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { mergePages } from '@/app/bookings/list/merge-pages';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import { Card } from '@/components/layout/card';
import { CardSegment } from '@/components/lists/card-segment';
import { PagedList } from '@/components/lists/paged-list';
import type { CustomerPages } from '@/hooks/data/customers/customers';
import { useNow } from '@/hooks/use-now';
import { CustomerActions } from '../customer-actions';
import { useStyles } from './customer-list-styles';
import { CustomerRow } from './customer-row';

interface CustomerListProps {
  query: UseInfiniteQueryResult<CustomerPages>;
  isDueOnly: boolean;
  emptyState: ReactElement;
}

export function CustomerList({
  query,
  isDueOnly,
  emptyState,
}: CustomerListProps): ReactNode {
  const styles = useStyles();
  const refreshControl = useRefreshControl(query.refetch);
  const { today } = useNow();
  const { data } = query;
  const customers = useMemo(() => mergePages(data?.pages ?? []), [data]);

  return (
    <PagedList
      testID="customer-list"
      query={query}
      subject="customers"
      data={customers}
      renderItem={({ item: customer, index }) =>
        isDueOnly ? (
          <Card style={styles.dueCard}>
            <CustomerRow customer={customer} today={today} isDue />
            <CustomerActions customer={customer} hasBookings isInList />
          </Card>
        ) : (
          <CardSegment index={index} rowCount={customers.length}>
            <CustomerRow customer={customer} today={today} isDue={false} />
          </CardSegment>
        )
      }
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      contentContainerStyle={styles.content}
    />
  );
}
