import { useDebouncedValue } from '@/hooks/use-debounced-value';

const SEARCH_DELAY_MS = 250;

/** Returns `searchText` trimmed and debounced. Clearing it takes effect without the delay. */
export function useSearchTerm(searchText: string): string {
  const searchTerm = searchText.trim();
  const debouncedTerm = useDebouncedValue(searchTerm, SEARCH_DELAY_MS);
  return searchTerm === '' ? '' : debouncedTerm;
}
