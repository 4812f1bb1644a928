import type { MinuteRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { FieldError } from '@/components/forms/field-frame';
import type { TimeRangeLabels } from '@/components/time/time-range';
import { TimeRangeFields } from '@/components/time/time-range-fields';
import { useFormatter } from '@/hooks/use-formatter';
import { formatShortRanges, type WeekLabels } from '../week/week-labels';
import {
  listInvalidRanges,
  mergeRanges,
  proposeTwoRanges,
} from '../week/week-ranges';
import { useStyles } from './date-hours-styles';

interface RangeListFieldProps {
  /** One or two. */
  ranges: MinuteRange[];
  usualRanges: MinuteRange[];
  labels: WeekLabels;
  errorMessage: string | undefined;
  onChange: (ranges: MinuteRange[]) => void;
}

export function RangeListField({
  ranges,
  usualRanges,
  labels,
  errorMessage,
  onChange,
}: RangeListFieldProps): ReactNode {
  const styles = useStyles();
  const formatter = useFormatter();
  const hasBreak = ranges.length > 1;
  const isInvalid = errorMessage !== undefined;
  const invalidRanges = listInvalidRanges(ranges);
  const usualHours =
    formatShortRanges(formatter, usualRanges) || labels.closedDay.toLowerCase();

  function getRangeLabels(index: number): TimeRangeLabels {
    return {
      openTime: index === 0 ? labels.openTime : 'Break ends',
      closeTime:
        index === ranges.length - 1 ? labels.closeTime : 'Break starts',
    };
  }

  return (
    <View>
      <View style={styles.group}>
        {ranges.map((range, index) => (
          <TimeRangeFields
            key={index}
            range={range}
            labels={getRangeLabels(index)}
            isInvalid={invalidRanges.includes(range)}
            onChange={(field, minuteOfDay) =>
              onChange(
                ranges.map((other) =>
                  other === range ? { ...range, [field]: minuteOfDay } : other,
                ),
              )
            }
          />
        ))}
        {isInvalid && <FieldError message={errorMessage} />}
      </View>
      <View style={styles.rangeFooter}>
        <Text variant="detail" style={styles.usualHours}>
          Usually {usualHours}
        </Text>
        <Button
          variant="text"
          size="small"
          label={hasBreak ? 'Remove the break' : 'Add a break'}
          isDisabled={isInvalid && !hasBreak}
          onPress={() =>
            onChange(
              hasBreak
                ? [mergeRanges(ranges)]
                : ranges.flatMap(proposeTwoRanges),
            )
          }
        />
      </View>
    </View>
  );
}
