import type { PhotoKind } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { IconCircle } from '@/components/display/icon-circle';
import { useServices } from '@/hooks/data/services';
import { useStaff } from '@/hooks/data/staff';

interface TargetOption {
  targetId: string | null;
  name: string;
  icon: ReactNode;
}

/** Lists the services or the people that a photo of `kind` can show. */
export function useTargetOptions(kind: PhotoKind): TargetOption[] {
  const { data: services = [] } = useServices();
  const { data: staff = [] } = useStaff();
  if (kind === 'shop') return [];
  if (kind === 'service') {
    return services.map(({ id, name }) => ({
      targetId: id,
      name,
      icon: <IconCircle icon="scissors" tone="primary" size={40} />,
    }));
  }
  const staffOptions = staff.map(({ id, displayName, photoId }) => ({
    targetId: id,
    name: displayName,
    icon: <Avatar name={displayName} photoId={photoId} />,
  }));
  const teamOption = {
    targetId: null,
    name: 'The whole team',
    icon: <IconCircle icon="users" tone="primary" size={40} />,
  };
  return kind === 'work' && staff.length !== 1
    ? [teamOption, ...staffOptions]
    : staffOptions;
}
