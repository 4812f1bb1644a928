import type { Booking } from '@dayline/core';
import type { ReactNode } from 'react';
import { useSheet } from '@/hooks/use-sheet';
import { FinalStatusSheet } from './final-status-sheet';
import { useStatusChange } from './use-status-change';

export function NoShowSheet({ booking }: { booking: Booking }): ReactNode {
  const { closeSheet } = useSheet();
  const { changeStatus, isSaving } = useStatusChange(booking);
  return (
    <FinalStatusSheet
      title="Mark as a no-show?"
      booking={booking}
      action={{
        label: 'Mark no-show',
        isLoading: isSaving,
        onPress: () =>
          changeStatus({ status: 'no_show' }, { onFinish: closeSheet }),
      }}
    />
  );
}
