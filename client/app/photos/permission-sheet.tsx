import type { ReactNode } from 'react';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { useRuntime } from '@/hooks/use-runtime';
import { useSheet } from '@/hooks/use-sheet';

type Permission = 'camera' | 'library';

const WORDING_BY_PERMISSION: Record<
  Permission,
  { title: string; message: string }
> = {
  camera: {
    title: 'Allow camera access',
    message:
      'Dayline needs the camera to take photos of your shop, team and work. Turn on camera access in Settings, then come back.',
  },
  library: {
    title: 'Allow photo access',
    message:
      'Dayline needs your photo library to add photos of your shop, team and work. Only the ones you choose are uploaded. Turn on photo access in Settings, then come back.',
  },
};

export function PermissionSheet({
  permission,
}: {
  permission: Permission;
}): ReactNode {
  const { links } = useRuntime();
  const { closeSheet } = useSheet();
  return (
    <ConfirmSheet
      {...WORDING_BY_PERMISSION[permission]}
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
