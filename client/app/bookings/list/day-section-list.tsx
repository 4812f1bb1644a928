import type { Booking } from '@dayline/core';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { SectionList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from '@/components/display/text';
import { useRefreshControl } from '@/components/feedback/use-refresh-control';
import { SectionHeader } from '@/components/layout/section-header';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { spacing } from '@/theme';
import { useStyles } from './day-section-list-styles';
import {
  formatSectionCount,
  groupByDay,
  type DaySection,
} from './day-sections';

interface DaySectionListProps {
  /** Sorted by start, in either direction. */
  bookings: Booking[];
  renderBooking: (booking: Booking) => ReactNode;
  /** The text beside a day's title; by default its number of bookings. */
  describeSection?: (section: DaySection) => string;
  emptyState: ReactElement;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  onRefresh: () => Promise<unknown>;
  hasNextPage?: boolean;
  onEndReached?: () => void;
}

/** Bookings under a sticky header for each day. */
export function DaySectionList({
  bookings,
  renderBooking,
  describeSection = formatSectionCount,
  emptyState,
  header,
  footer,
  onRefresh,
  hasNextPage = false,
  onEndReached,
}: DaySectionListProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const { today } = useNow();
  const refreshControl = useRefreshControl(onRefresh);
  const sections = useMemo(
    () => groupByDay(bookings, hasNextPage, formatter),
    [bookings, hasNextPage, formatter],
  );

  return (
    <SectionList
      testID="booking-list"
      sections={sections}
      keyExtractor={(booking) => booking.id}
      stickySectionHeadersEnabled
      renderSectionHeader={({ section }) => (
        <View style={styles.sectionHeader}>
          <SectionHeader
            title={formatter.formatRelativeDate(section.key, today)}
            trailing={
              <Text variant="detail" isDense>
                {describeSection(section)}
              </Text>
            }
          />
        </View>
      )}
      renderItem={({ item: booking }) => (
        <View style={styles.item}>{renderBooking(booking)}</View>
      )}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyState}
      onEndReached={onEndReached}
      refreshControl={refreshControl}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: insets.bottom + spacing.md },
      ]}
    />
  );
}
