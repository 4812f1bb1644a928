import type { ReactNode } from 'react';
import { IconButton } from '@/components/controls/icon-button';
import { QueryView } from '@/components/feedback/query-view';
import { TabHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import type { TabScreenProps } from '@/navigation/types';
import { PushOffer } from '../notifications/push-offer';
import { useStyles } from './bookings-styles';
import { DEFAULT_FILTERS, serializeFilters } from './filters/booking-filters';
import { FilterBar } from './filters/filter-bar';
import { useBookingFilters } from './filters/use-booking-filters';
import { BookingListSkeleton } from './list/booking-list-skeleton';
import { PagedBookingList } from './list/paged-booking-list';
import { EmptyPartialList, PartialListNote } from './list/partial-list';
import { useBookingList } from './list/use-booking-list';
import { NoBookings } from './no-bookings';

export function BookingsScreen({
  navigation,
  route,
}: TabScreenProps<'Bookings'>): ReactNode {
  const styles = useStyles();
  const { filters, appliedFilters, updateFilters } = useBookingFilters({
    navigation,
    route,
  });
  const { query, cachedList, isServerUnreachable, freshness } =
    useBookingList(appliedFilters);
  const partialRange = cachedList?.partialRange;
  const isSearchOpen = filters.searchText !== null;

  function toggleSearch(): void {
    updateFilters({ searchText: isSearchOpen ? null : '' });
  }

  function openNewBooking(): void {
    navigation.navigate('NewBooking');
  }

  return (
    <Screen
      header={
        <TabHeader
          title="Bookings"
          trailing={
            <>
              <IconButton
                variant="raised"
                icon={isSearchOpen ? 'x' : 'search'}
                label={isSearchOpen ? 'Close search' : 'Search'}
                onPress={toggleSearch}
              />
              <IconButton
                variant="primary"
                icon="plus"
                label="New booking"
                requiresNetwork
                onPress={openNewBooking}
              />
            </>
          }
        />
      }
      query={freshness}
    >
      <FilterBar filters={filters} onChange={updateFilters} />
      {partialRange &&
        isServerUnreachable &&
        cachedList.bookings.length > 0 && (
          <PartialListNote dates={partialRange} />
        )}
      <QueryView
        query={{ ...query, data: cachedList ?? query.data }}
        subject="your bookings"
        skeleton={<BookingListSkeleton rowCount={8} />}
      >
        {() => (
          <PagedBookingList
            // Other filters start a new list at the top.
            key={serializeFilters(appliedFilters)}
            query={query}
            cachedList={cachedList}
            header={<PushOffer style={styles.pushOffer} />}
            emptyState={
              partialRange ? (
                <EmptyPartialList dates={partialRange} />
              ) : (
                <NoBookings
                  filters={appliedFilters}
                  onCreateBooking={openNewBooking}
                  onClearFilters={() => updateFilters(DEFAULT_FILTERS)}
                />
              )
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}
