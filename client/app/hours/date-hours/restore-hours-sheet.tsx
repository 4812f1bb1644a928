import type { MinuteRange } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import {
  useReplaceDateHours,
  type ScheduleChange,
} from '@/hooks/data/schedule/hours';
import { useFormatter } from '@/hooks/use-formatter';
import { formatShortRanges } from '../week/week-labels';
import type { DateHoursKey } from './date-hours-draft';

interface RestoreHoursSheetProps extends DateHoursKey {
  usualRanges: MinuteRange[];
  onRestored: (change: ScheduleChange) => void;
}

export function RestoreHoursSheet({
  staffId,
  date,
  usualRanges,
  onRestored,
}: RestoreHoursSheetProps): ReactNode {
  const formatter = useFormatter();
  const { save, isSaving } = useReplaceDateHours();
  const usualHours =
    formatShortRanges(formatter, usualRanges) ||
    (staffId === null ? 'being closed' : 'being a free day');
  return (
    <ConfirmSheet
      title="Restore usual hours?"
      message={`${formatter.formatDate(date, 'heading')} goes back to ${usualHours}. Bookings stay where they are.`}
      action={{
        variant: 'primary',
        label: 'Restore hours',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: () =>
          save(
            { staffId, date, ranges: [] },
            {
              onSuccess: onRestored,
              failureMessage: "Couldn't restore the usual hours.",
            },
          ),
      }}
      cancelLabel="Keep these hours"
    />
  );
}
