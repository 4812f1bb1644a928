import { useState } from 'react';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import type { TabScreenProps } from '@/navigation/types';
import {
  DEFAULT_FILTERS,
  REQUEST_FILTERS,
  type BookingFilters,
} from './booking-filters';

const SEARCH_DELAY_MS = 300;

interface BookingFiltersState {
  /** What the controls show. */
  filters: BookingFilters;
  /** What the list shows: `filters` with the search text debounced. */
  appliedFilters: BookingFilters;
  updateFilters: (changes: Partial<BookingFilters>) => void;
}

/** The route's `preset` overrides the chosen filters until the user changes one, which removes it. */
export function useBookingFilters({
  navigation,
  route,
}: TabScreenProps<'Bookings'>): BookingFiltersState {
  const [chosenFilters, setChosenFilters] = useState(DEFAULT_FILTERS);
  const hasPreset = route.params?.preset === 'requests';
  const filters = hasPreset ? REQUEST_FILTERS : chosenFilters;
  const debouncedText = useDebouncedValue(filters.searchText, SEARCH_DELAY_MS);
  // Clearing the search takes effect without the delay.
  const appliedFilters = filters.searchText
    ? { ...filters, searchText: debouncedText }
    : filters;

  function updateFilters(changes: Partial<BookingFilters>): void {
    setChosenFilters({ ...filters, ...changes });
    if (hasPreset) navigation.setParams({ preset: undefined });
  }

  return { filters, appliedFilters, updateFilters };
}
