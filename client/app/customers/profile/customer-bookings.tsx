import type { Booking } from '@dayline/core';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { mergePages } from '@/app/bookings/list/merge-pages';
import { StatusBadge } from '@/components/display/status-badge';
import { Text } from '@/components/display/text';
import { QueryView } from '@/components/feedback/query-view';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import { Row } from '@/components/layout/row';
import { RowIcon } from '@/components/display/icon-circle';
import { SectionHeader } from '@/components/layout/section-header';
import { WrappingRow } from '@/components/layout/wrapping-row';
import { CardSegment } from '@/components/lists/card-segment';
import { PagedList } from '@/components/lists/paged-list';
import type { BookingPages } from '@/hooks/data/bookings/bookings';
import { useBookingNavigation } from '@/hooks/use-booking-navigation';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { spacing } from '@/theme';
import { RowsSkeleton } from '../rows-skeleton';
import { useStyles } from './customer-bookings-styles';

interface CustomerBookingsProps {
  query: UseInfiniteQueryResult<BookingPages>;
  /** Cards that scroll with the list. */
  header: ReactNode;
  onRefresh: () => Promise<unknown>;
}

export function CustomerBookings({
  query,
  header,
  onRefresh,
}: CustomerBookingsProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(onRefresh);
  const now = useNow();
  const { data } = query;
  const bookings = useMemo(() => mergePages(data?.pages ?? []), [data]);

  return (
    <PagedList
      query={query}
      subject="bookings"
      data={bookings}
      renderItem={({ item: booking, index }) => (
        <CardSegment index={index} rowCount={bookings.length}>
          <BookingRow booking={booking} nowMs={now.nowMs} today={now.today} />
        </CardSegment>
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SectionHeader title="Bookings" />
        </View>
      }
      ListEmptyComponent={
        <QueryView
          query={query}
          subject="the bookings"
          skeleton={<RowsSkeleton rowCount={3} />}
        >
          {() => (
            <CardSegment index={0} rowCount={1}>
              <Row
                leading={<RowIcon icon="calendar" tone="neutral" />}
                title="No bookings yet"
                subtitle="Their first booking will show up here."
              />
            </CardSegment>
          )}
        </QueryView>
      }
      refreshControl={refreshControl}
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
    />
  );
}

interface BookingRowProps {
  booking: Booking;
  nowMs: number;
  today: string;
}

function BookingRow({ booking, nowMs, today }: BookingRowProps): ReactNode {
  const formatter = useFormatter();
  const { openBooking } = useBookingNavigation(booking.id);
  const date = formatter.getDate(booking.startAt);
  const start =
    date < today
      ? formatter.formatDateRange(date, date, today)
      : formatter.formatDateTime(booking.startAt, today);
  return (
    <WrappingRow
      leading={null}
      accessory={<StatusBadge booking={booking} nowMs={nowMs} />}
      onPress={openBooking}
    >
      <Text weight="medium" numberOfLines={2}>
        {booking.serviceName}
      </Text>
      <Text variant="detail" numberOfLines={2}>
        {start} · {booking.staffName}
      </Text>
    </WrappingRow>
  );
}
