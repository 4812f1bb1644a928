import type { ReactNode } from 'react';
import { useRuntime } from '@/hooks/use-runtime';
import { useSheet } from '@/hooks/use-sheet';
import { ConfirmSheet } from './confirm-sheet';

interface OpenSettingsSheetProps {
  title: string;
  /** Says why the app needs the permission that was refused. */
  message: string;
}

export function OpenSettingsSheet(wording: OpenSettingsSheetProps): ReactNode {
  const { links } = useRuntime();
  const { closeSheet } = useSheet();
  return (
    <ConfirmSheet
      {...wording}
      action={{
        label: 'Open settings',
        variant: 'primary',
        onPress: () => {
          closeSheet();
          void links.openSettings();
        },
      }}
      cancelLabel="Not now"
    />
  );
}
