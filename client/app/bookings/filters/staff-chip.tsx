import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { Chip } from '@/components/choices/chip';
import { Avatar } from '@/components/display/avatar';
import { IconCircle } from '@/components/display/icon-circle';
import { OptionSheet, type Option } from '@/components/sheets/option-sheet';
import { useStaff } from '@/hooks/data/staff';
import { useSheet } from '@/hooks/use-sheet';

interface StaffChipProps {
  staffId: string | null;
  onChange: (staffId: string | null) => void;
}

export function toStaffOption({
  id,
  displayName,
  title,
  photoId,
}: StaffMember): Option<string> {
  return {
    value: id,
    label: displayName,
    detail: title,
    leading: <Avatar name={displayName} photoId={photoId} />,
  };
}

/** Renders nothing until the staff have loaded. */
export function StaffChip({ staffId, onChange }: StaffChipProps): ReactNode {
  const { data: staff } = useStaff();
  const { openSheet } = useSheet();
  if (!staff) return null;

  const options: Option<string | null>[] = [
    {
      value: null,
      label: 'Everyone',
      leading: <IconCircle icon="users" tone="neutral" />,
    },
    ...staff.map(toStaffOption),
  ];
  const selectedMember = staff.find(({ id }) => id === staffId);
  return (
    <Chip
      role="button"
      label={selectedMember?.displayName ?? 'Staff'}
      avatarName={selectedMember?.displayName}
      avatarPhotoId={selectedMember?.photoId}
      isSelected={staffId !== null}
      onPress={() =>
        openSheet(
          <OptionSheet
            title="Staff"
            options={options}
            value={staffId}
            onSelect={onChange}
          />,
        )
      }
    />
  );
}
