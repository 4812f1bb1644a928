import { addDays, MAX_SLOT_RANGE_DAYS } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ButtonProps } from '@/components/controls/button';
import type { IconName } from '@/components/display/icon';
import { EmptyState } from '@/components/feedback/empty-state';
import { Notice } from '@/components/feedback/notice';
import { useSlots } from '@/hooks/data/bookings/slots';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';
import { useSlotLabels } from '../use-slot-labels';
import type { SlotPickerState } from '../use-slot-picker';

interface UnavailableDayProps {
  icon: IconName;
  title: string;
  message: string;
  picker: SlotPickerState;
}

/** Says why the selected day has no time to pick, and offers the next one. */
export function UnavailableDay({
  picker,
  ...explanation
}: UnavailableDayProps): ReactNode {
  const formatter = useFormatter();
  const { formatStart } = useSlotLabels();
  const { nowMs, today } = useNow();
  const from = picker.date > today ? picker.date : today;
  const to = addDays(from, MAX_SLOT_RANGE_DAYS - 1);
  const searchQuery = useSlots({ ...picker.criteria, from, to });
  const nextStartAt = searchQuery.data
    ?.flatMap((day) => day.slots.map((slot) => slot.startAt))
    .find(
      (startAt) =>
        Date.parse(startAt) >= nowMs && startAt !== picker.currentStartAt,
    );

  const subject = picker.service.startTimes.length > 0 ? 'class' : 'free time';

  function getAction(): ButtonProps | undefined {
    if (!searchQuery.data) {
      return {
        variant: 'tinted',
        label: `Find the next ${subject}`,
        isLoading: searchQuery.isFetching,
        requiresNetwork: true,
        onPress: () => void searchQuery.refetch(),
      };
    }
    if (!nextStartAt) return undefined;
    return {
      variant: 'tinted',
      label: `Next ${subject}: ${formatStart(nextStartAt)}`,
      onPress: () =>
        picker.changeSelection({
          date: formatter.getDate(nextStartAt),
          startAt: nextStartAt,
          isCustomTime: false,
        }),
    };
  }

  const action = getAction();
  return (
    <View>
      <EmptyState tone="neutral" action={action} {...explanation} />
      {!action && (
        <Notice
          tone="neutral"
          icon="search"
          title={`No free time through ${formatter.formatRelativeDate(to, today)}`}
          message="Try a later date or another service."
        />
      )}
    </View>
  );
}
