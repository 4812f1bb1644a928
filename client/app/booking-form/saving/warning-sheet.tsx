import type { BookingSettings } from '@dayline/core';
import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useNowMs } from '@/hooks/use-now';
import { useSheet } from '@/hooks/use-sheet';
import { WarningList } from '../placement/warning-list';
import { listWarnings, type Exceptions } from '../placement/warnings';
import { useSlotLabels } from '../slot-picker/use-slot-labels';

interface WarningSheetProps {
  exceptions: Exceptions;
  settings: BookingSettings;
  onAccept: () => void;
}

export function WarningSheet({
  exceptions,
  settings,
  onAccept,
}: WarningSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const { formatStart } = useSlotLabels();
  const nowMs = useNowMs();
  return (
    <ConfirmSheet
      title="Make an exception?"
      message={formatStart(exceptions.startAt)}
      action={{
        variant: 'primary',
        label: 'Use this time',
        onPress() {
          closeSheet();
          onAccept();
        },
      }}
      cancelLabel="Go back"
    >
      <WarningList
        warnings={listWarnings(exceptions, { ...settings, nowMs })}
      />
    </ConfirmSheet>
  );
}
