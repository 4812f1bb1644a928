import type { TimeBlock } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useDeleteTimeBlock } from '@/hooks/data/schedule/time-blocks';
import { useFormatter } from '@/hooks/use-formatter';
import { useNow } from '@/hooks/use-now';

interface DeleteTimeBlockSheetProps {
  timeBlock: TimeBlock;
  onDeleted: () => void;
}

export function DeleteTimeBlockSheet({
  timeBlock: { id, label, startAt, endAt },
  onDeleted,
}: DeleteTimeBlockSheetProps): ReactNode {
  const formatter = useFormatter();
  const { today } = useNow();
  const { save, isSaving } = useDeleteTimeBlock();
  return (
    <ConfirmSheet
      title={label ? `Delete “${label}”?` : 'Delete this time block?'}
      message={`${formatter.formatDateTime(startAt, today)} – ${formatter.formatTime(endAt)} will be free to book again.`}
      action={{
        label: 'Delete',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: () =>
          save(id, {
            onSuccess: onDeleted,
            onRefusal: { not_found: onDeleted },
            failureMessage: "Couldn't delete this time block.",
          }),
      }}
      cancelLabel="Keep time block"
    />
  );
}
