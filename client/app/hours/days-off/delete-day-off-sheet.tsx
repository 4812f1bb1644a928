import type { DayOff } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useDeleteDayOff } from '@/hooks/data/schedule/hours';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

interface DeleteDayOffSheetProps {
  dayOff: DayOff;
  onDeleted: () => void;
}

export function DeleteDayOffSheet({
  dayOff,
  onDeleted,
}: DeleteDayOffSheetProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const { save, isSaving } = useDeleteDayOff();
  const { id, staffId, label, startDate, endDate } = dayOff;
  const dates = formatter.formatDateRange(startDate, endDate, today);
  return (
    <ConfirmSheet
      title={label ? `Delete “${label}”?` : 'Delete this day off?'}
      message={`${staffId === null ? 'Your' : 'Their'} usual hours will apply on ${dates}, and customers can book again.`}
      action={{
        label: 'Delete',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: () =>
          save(id, {
            onSuccess: onDeleted,
            onRefusal: { not_found: onDeleted },
            failureMessage: "Couldn't delete this day off.",
          }),
      }}
      cancelLabel="Keep day off"
    />
  );
}
