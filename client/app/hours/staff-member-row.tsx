import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { Row } from '@/components/layout/row';

interface StaffMemberRowProps {
  staffMember: StaffMember;
  onPress?: () => void;
}

export function StaffMemberRow({
  staffMember: { displayName, title, photoId },
  onPress,
}: StaffMemberRowProps): ReactNode {
  return (
    <Row
      title={displayName}
      subtitle={title}
      leading={<Avatar name={displayName} photoId={photoId} />}
      onPress={onPress}
    />
  );
}
