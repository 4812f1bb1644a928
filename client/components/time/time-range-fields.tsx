import {
  formatRangeTime,
  MINUTES_PER_DAY,
  type MinuteRange,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';
import { useSheet } from '@/hooks/use-sheet';
import { SelectButton } from '../controls/select-button';
import { FieldFrame } from '../forms/field-frame';
import { toRangeTime, type TimeRangeLabels } from './time-range';
import { useStyles } from './time-range-fields-styles';
import { TimeSheet } from './time-sheet';

/** The window width, at the default text size, that fits two times side by side. */
const MIN_SINGLE_LINE_WIDTH = 315;

interface TimeRangeFieldsProps {
  range: MinuteRange;
  labels: TimeRangeLabels;
  isInvalid: boolean;
  onChange: (field: keyof MinuteRange, minuteOfDay: number) => void;
}

/** Two fields, each of which opens a sheet for one time of `range`. */
export function TimeRangeFields({
  range,
  labels,
  isInvalid,
  onChange,
}: TimeRangeFieldsProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const { openSheet } = useSheet();
  const isStacked = useScaledWindowSize().width < MIN_SINGLE_LINE_WIDTH;

  function renderField(field: keyof MinuteRange, label: string): ReactNode {
    return (
      <View style={!isStacked && styles.field}>
        <FieldFrame label={label}>
          <SelectButton
            label={label}
            value={formatRangeTime(formatter, range[field])}
            icon="clock"
            isInvalid={isInvalid}
            onPress={() =>
              openSheet(
                <TimeSheet
                  title={label}
                  initialMinuteOfDay={range[field] % MINUTES_PER_DAY}
                  onSelect={(minuteOfDay) =>
                    onChange(field, toRangeTime(field, minuteOfDay))
                  }
                />,
              )
            }
          />
        </FieldFrame>
      </View>
    );
  }

  return (
    <View style={isStacked ? styles.stackedFields : styles.fields}>
      {renderField('openMin', labels.openTime)}
      {renderField('closeMin', labels.closeTime)}
    </View>
  );
}
