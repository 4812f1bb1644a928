import type { ReactNode } from 'react';
import { OpenSettingsSheet } from '@/components/sheets/open-settings-sheet';

type Permission = 'camera' | 'library';

const WORDING_BY_PERMISSION: Record<
  Permission,
  { title: string; message: string }
> = {
  camera: {
    title: 'Allow camera access',
    message:
      'Dayline needs the camera to take photos for your shop page and messages. Turn on camera access in Settings, then come back.',
  },
  library: {
    title: 'Allow photo access',
    message:
      'Dayline needs your photo library to add photos to your shop page and messages. Only the ones you choose are uploaded. Turn on photo access in Settings, then come back.',
  },
};

export function PermissionSheet({
  permission,
}: {
  permission: Permission;
}): ReactNode {
  return <OpenSettingsSheet {...WORDING_BY_PERMISSION[permission]} />;
}
