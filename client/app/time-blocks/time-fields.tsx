import { formatDuration, type MinuteRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '@/components/calendar/date-field';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { Text } from '@/components/display/text';
import { FieldError } from '@/components/forms/field-frame';
import { useFieldFocus } from '@/components/forms/use-field-focus';
import { TimeRangeFields } from '@/components/time/time-range-fields';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { playSelectionHaptic } from '@/services/haptics';
import { PERSONAL_WEEK_LABELS } from '../hours/week/week-labels';
import {
  createTimes,
  getLengthMin,
  moveStart,
  toWallClockTimes,
  toZonedTimestamp,
  type BlockTimes,
} from './block-times';
import type { TimeBlockFieldProps } from './field-props';
import { useStyles } from './fields-styles';

const QUICK_LENGTHS_MIN = [15, 30, 45, 60];

/** Sets `startAt` and `endAt` from a date, two times and the common lengths. */
export function TimeFields({ control }: TimeBlockFieldProps): ReactNode {
  const styles = useStyles();
  const { timezone } = useCurrentShop().shop;
  const {
    field: { value: startAt, onChange: setStartAt },
  } = useController({ control, name: 'startAt' });
  const {
    field: { ref, value: endAt, onChange: setEndAt },
    fieldState: { error },
  } = useController({ control, name: 'endAt' });
  const frameRef = useFieldFocus(ref);
  const times = { startAt, endAt };
  const { date, endsOnLaterDate, ...range } = toWallClockTimes(times, timezone);

  function setTimes(newTimes: BlockTimes): void {
    setStartAt(newTimes.startAt);
    setEndAt(newTimes.endAt);
  }

  function setDate(newDate: string): void {
    setTimes(
      moveStart(times, { date: newDate, minuteOfDay: range.openMin }, timezone),
    );
  }

  function setTime(field: keyof MinuteRange, minuteOfDay: number): void {
    if (field === 'openMin') {
      setTimes(moveStart(times, { date, minuteOfDay }, timezone));
    } else {
      setEndAt(toZonedTimestamp({ date, minuteOfDay }, timezone));
    }
  }

  return (
    <>
      <DateField date={date} onChange={setDate} />
      <View ref={frameRef} collapsable={false} style={styles.group}>
        <TimeRangeFields
          range={range}
          labels={PERSONAL_WEEK_LABELS}
          isInvalid={error !== undefined}
          onChange={setTime}
        />
        {error?.message !== undefined && <FieldError message={error.message} />}
        {endsOnLaterDate && <Text variant="caption">Ends the next day.</Text>}
        <ChipGroup label="Length">
          {QUICK_LENGTHS_MIN.map((lengthMin) => (
            <Chip
              key={lengthMin}
              role="radio"
              label={formatDuration(lengthMin)}
              isSelected={lengthMin === getLengthMin(times)}
              onPress={() => {
                playSelectionHaptic();
                setTimes(createTimes(startAt, lengthMin));
              }}
            />
          ))}
        </ChipGroup>
      </View>
    </>
  );
}
