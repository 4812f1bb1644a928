import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SelectionMark } from '@/components/controls/selection-mark';
import { Touchable } from '@/components/controls/touchable';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { useColors } from '@/theme';
import { useSlotLabels } from '../slot-picker/use-slot-labels';
import { describeFreeStaff, type ServiceAvailability } from './availability';
import { useStyles } from './service-list-styles';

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
  const { formatTerms } = useSlotLabels();

  function renderRow(option: ServiceAvailability): ReactNode {
    const { id, name } = option.service;
    const isSelected = id === selectedId;
    const terms = formatTerms(option.terms);
    const freeStaff = describeFreeStaff(option);
    const hasFreeStaff = option.staff.some(({ state }) => state === 'free');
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
    <View role="radiogroup" aria-label="Service">
      <RowGroup>{options.map(renderRow)}</RowGroup>
    </View>
  );
}
