import { hasMinimumRole } from '@dayline/core';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { SearchInput } from '@/components/controls/search-input';
import { Text } from '@/components/display/text';
import { TimezoneNote } from '@/components/display/timezone-note';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { getSearchTerm, type BookingFilters } from './booking-filters';
import { DateChip } from './date-chip';
import { useStyles } from './filter-bar-styles';
import { StaffChip } from './staff-chip';
import { StatusChip } from './status-chip';

interface FilterBarProps {
  filters: BookingFilters;
  onChange: (changes: Partial<BookingFilters>) => void;
}

export function FilterBar({ filters, onChange }: FilterBarProps): ReactNode {
  const styles = useStyles();
  const { membership } = useCurrentShop();
  const canWidenSearch =
    getSearchTerm(filters) !== '' && filters.dates !== 'all';

  return (
    <View style={styles.bar}>
      {filters.searchText !== null && (
        <View style={styles.gutters}>
          <SearchInput
            placeholder="Name or phone"
            value={filters.searchText}
            onChange={(searchText) => onChange({ searchText })}
            autoFocus
          />
        </View>
      )}
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <DateChip
          dates={filters.dates}
          onChange={(dates) => onChange({ dates })}
        />
        <StatusChip
          statuses={filters.statuses}
          onChange={(statuses) => onChange({ statuses })}
        />
        {hasMinimumRole(membership, 'manager') && (
          <StaffChip
            staffId={filters.staffId}
            onChange={(staffId) => onChange({ staffId })}
          />
        )}
      </ScrollView>
      {canWidenSearch && (
        <View style={styles.searchScope}>
          <Text variant="detail">Can't find a booking?</Text>
          <Button
            variant="text"
            size="small"
            label="Search all dates"
            onPress={() => onChange({ dates: 'all' })}
          />
        </View>
      )}
      <TimezoneNote style={styles.gutters} />
    </View>
  );
}
