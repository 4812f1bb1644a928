import { getNameKey } from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SearchInput } from '@/components/controls/search-input';
import { SelectionMark } from '@/components/choices/selection-mark';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { RowGroup } from '@/components/layout/card';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { MAX_SERVICE_COUNT_WITHOUT_SEARCH } from '../slot-picker/service-card';
import { useSlotLabels } from '../slot-picker/use-slot-labels';
import { listFreeStaff, type ServiceAvailability } from './availability';
import { useStyles } from './service-list-styles';
import { describeServiceAvailability } from './wording';

interface ServiceListProps {
  options: ServiceAvailability[];
  selectedId: string | undefined;
  onSelect: (serviceId: string) => void;
}

export function ServiceList({
  options,
  selectedId,
  onSelect,
}: ServiceListProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const { formatTerms } = useSlotLabels();
  const [searchText, setSearchText] = useState('');
  const searchTerm = getNameKey(searchText);
  // The footer books the selected service, so a search does not hide it.
  const visibleOptions = options.filter(
    ({ service: { id, name } }) =>
      id === selectedId || getNameKey(name).includes(searchTerm),
  );

  function renderRow(option: ServiceAvailability): ReactNode {
    const { id, name } = option.service;
    const isSelected = id === selectedId;
    const terms = formatTerms(option.terms);
    const freeStaff = describeServiceAvailability(option, formatter);
    const hasFreeStaff = listFreeStaff(option).length > 0;
    return (
      <Touchable
        key={id}
        role="radio"
        aria-label={`${name}, ${terms}, ${freeStaff}`}
        aria-checked={isSelected}
        onPress={() => onSelect(id)}
        style={styles.row}
      >
        <SelectionMark shape="radio" isSelected={isSelected} />
        <View style={styles.texts}>
          <Text weight={isSelected ? 'semibold' : 'medium'} numberOfLines={3}>
            {name}
          </Text>
          <View style={styles.details}>
            <Text variant="detail">{terms}</Text>
            <Text
              variant="detail"
              weight={hasFreeStaff ? 'medium' : 'regular'}
              color={hasFreeStaff ? colors.primary : colors.secondary}
              numberOfLines={2}
              style={styles.freeStaff}
            >
              {freeStaff}
            </Text>
          </View>
        </View>
      </Touchable>
    );
  }

  return (
    <>
      {options.length > MAX_SERVICE_COUNT_WITHOUT_SEARCH && (
        <SearchInput
          placeholder="Search services"
          value={searchText}
          onChange={setSearchText}
        />
      )}
      {visibleOptions.length > 0 ? (
        <View role="radiogroup" aria-label="Service">
          <RowGroup>{visibleOptions.map(renderRow)}</RowGroup>
        </View>
      ) : (
        <EmptyState
          icon="search"
          tone="neutral"
          title="No matches"
          message="Check the spelling, or try another word."
        />
      )}
    </>
  );
}
