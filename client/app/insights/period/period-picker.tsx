import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from '@/components/controls/icon-button';
import {
  SegmentedControl,
  type Segment,
} from '@/components/choices/segmented-control';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { describePeriodDates, getPeriodTitle } from './period-labels';
import { useStyles } from './period-picker-styles';
import type { PeriodUnit } from './periods';
import type { PeriodSelection } from './use-period-selection';

const SEGMENTS: Segment<PeriodUnit>[] = [
  { value: 'week', label: 'Week' },
  { value: 'month', label: 'Month' },
  { value: 'year', label: 'Year' },
];

interface PeriodPickerProps {
  selection: PeriodSelection;
  today: string;
}

export function PeriodPicker({
  selection,
  today,
}: PeriodPickerProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { shownPeriod } = selection;
  return (
    <View style={styles.picker}>
      <SegmentedControl
        label="Period"
        segments={SEGMENTS}
        value={shownPeriod.unit}
        onChange={selection.selectUnit}
      />
      <View style={styles.stepper}>
        <IconButton
          icon="chevron-left"
          label={`Previous ${shownPeriod.unit}`}
          isDisabled={!selection.hasPrevious}
          onPress={selection.selectPrevious}
        />
        <View accessible aria-live="polite" style={styles.labels}>
          <Text variant="row" align="center" isDense>
            {getPeriodTitle(shownPeriod, today, formatter)}
          </Text>
          <Text variant="caption" align="center" isDense>
            {describePeriodDates(shownPeriod, today, formatter)}
          </Text>
        </View>
        <IconButton
          icon="chevron-right"
          label={`Next ${shownPeriod.unit}`}
          isDisabled={!selection.hasNext}
          onPress={selection.selectNext}
        />
      </View>
    </View>
  );
}
