import {
  addDays,
  type BookingQuery,
  type BookingStatus,
  type DateRange,
} from '@dayline/core';

export const DATE_PRESETS = [
  'from-today',
  'today',
  'next-7-days',
  'past',
  'all',
] as const;
export type DatePreset = (typeof DATE_PRESETS)[number];

export interface BookingFilters {
  dates: DatePreset | DateRange;
  /** Empty for every status. */
  statuses: BookingStatus[];
  /** Null for everyone. */
  staffId: string | null;
  /** Null while the search box is closed. */
  searchText: string | null;
}

export const DEFAULT_FILTERS: BookingFilters = {
  dates: 'from-today',
  statuses: [],
  staffId: null,
  searchText: null,
};

/** Every pending booking, overdue ones included. */
export const REQUEST_FILTERS: BookingFilters = {
  ...DEFAULT_FILTERS,
  dates: 'all',
  statuses: ['pending'],
};

export function getSearchTerm({ searchText }: BookingFilters): string {
  return searchText?.trim() ?? '';
}

export function areFiltersEqual(
  first: BookingFilters,
  second: BookingFilters,
): boolean {
  return serializeFilters(first) === serializeFilters(second);
}

/** Filters that select the same bookings give the same string. */
export function serializeFilters(filters: BookingFilters): string {
  const { dates, statuses, staffId } = filters;
  const sortedStatuses = [...statuses].sort();
  return JSON.stringify([
    dates,
    sortedStatuses,
    staffId,
    getSearchTerm(filters),
  ]);
}

export function toBookingQuery(
  filters: BookingFilters,
  today: string,
): Partial<BookingQuery> {
  return {
    ...getDateBounds(filters, today),
    order: getOrder(filters),
    status: filters.statuses,
    staffId: filters.staffId ?? undefined,
    q: getSearchTerm(filters) || undefined,
  };
}

function getDateBounds(
  { dates }: BookingFilters,
  today: string,
): Partial<DateRange> {
  switch (dates) {
    case 'from-today':
      return { from: today };
    case 'today':
      return { from: today, to: today };
    case 'next-7-days':
      return { from: today, to: addDays(today, 6) };
    case 'past':
      return { to: addDays(today, -1) };
    case 'all':
      return {};
    default:
      return dates;
  }
}

/** A list with no first date starts at the newest booking, except that requests start at the most urgent. */
function getOrder({ dates, statuses }: BookingFilters): BookingQuery['order'] {
  const isRequestList = statuses.length === 1 && statuses[0] === 'pending';
  const isNewestFirst = dates === 'past' || (dates === 'all' && !isRequestList);
  return isNewestFirst ? 'desc' : 'asc';
}
