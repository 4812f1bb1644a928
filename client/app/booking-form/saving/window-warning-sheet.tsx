import type { BookingSettings } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useNow } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { getWindowWarning } from '../placement/window-warning';

interface WindowWarningSheetProps {
  startAt: string;
  settings: BookingSettings;
  onAccept: () => void;
}

export function WindowWarningSheet({
  startAt,
  settings,
  onAccept,
}: WindowWarningSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const { nowMs } = useNow();
  return (
    <ConfirmSheet
      {...getWindowWarning(startAt, { ...settings, nowMs })}
      action={{
        variant: 'primary',
        label: 'Use this time',
        onPress() {
          closeSheet();
          onAccept();
        },
      }}
      cancelLabel="Go back"
    />
  );
}
