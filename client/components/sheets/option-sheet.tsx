import { getNameKey } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSheet } from '@/hooks/use-sheet';
import { SearchInput } from '../controls/search-input';
import { EmptyState } from '../feedback/empty-state';
import { OPTION_ROW_HEIGHT, OptionRow } from './option-row';
import { useStyles } from './option-sheet-styles';
import { Sheet } from './sheet';

/** A selected option further down than this is scrolled to. */
const ALWAYS_VISIBLE_ROW_COUNT = 6;
const ROW_COUNT_ABOVE_SELECTION = 3;
const INITIAL_RENDER_ROW_COUNT = 20;

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  leading?: ReactNode;
  /** Other words that a search finds this option by. */
  keywords?: string;
}

interface OptionSheetProps<Value> {
  title: string;
  options: Option<Value>[];
  value: Value | undefined;
  onSelect: (value: Value) => void;
  isSearchable?: boolean;
}

/** Picks one of `options` and closes. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  isSearchable,
}: OptionSheetProps<Value>): ReactNode {
  const styles = useStyles();
  const { closeSheet } = useSheet();
  const [searchText, setSearchText] = useState('');
  const isSearching = searchText !== '';
  const visibleOptions = filterOptions(options, searchText);
  const selectedIndex = options.findIndex((option) => option.value === value);
  // The rows above `initialScrollIndex` render only after a scroll event, which a list that fits never sends.
  const scrollsToSelection =
    !isSearching &&
    options.length > INITIAL_RENDER_ROW_COUNT &&
    selectedIndex > ALWAYS_VISIBLE_ROW_COUNT;

  return (
    <Sheet title={title} hasOwnScrolling isFullHeight={isSearchable}>
      {isSearchable && (
        <View style={styles.search}>
          <SearchInput
            placeholder="Search"
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      )}
      <FlatList
        // A search starts a new list at the top.
        key={isSearching ? 'results' : 'all'}
        role="radiogroup"
        data={visibleOptions}
        keyExtractor={(option) => String(option.value)}
        getItemLayout={(_, index) => ({
          index,
          length: OPTION_ROW_HEIGHT,
          offset: index * OPTION_ROW_HEIGHT,
        })}
        initialScrollIndex={
          scrollsToSelection ? selectedIndex - ROW_COUNT_ABOVE_SELECTION : 0
        }
        initialNumToRender={INITIAL_RENDER_ROW_COUNT}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        renderItem={({ item: option, index }) => (
          <OptionRow
            role="radio"
            label={option.label}
            detail={option.detail}
            leading={option.leading}
            isSelected={option.value === value}
            isLast={index === visibleOptions.length - 1}
            onPress={() => {
              closeSheet();
              onSelect(option.value);
            }}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title="No matches"
            message="Check the spelling, or try another word."
          />
        }
      />
    </Sheet>
  );
}

function filterOptions<Value>(
  options: Option<Value>[],
  searchText: string,
): Option<Value>[] {
  const searchTerm = getNameKey(searchText);
  return options.filter(({ label, detail = '', keywords = '' }) =>
    getNameKey(`${label} ${detail} ${keywords}`).includes(searchTerm),
  );
}
