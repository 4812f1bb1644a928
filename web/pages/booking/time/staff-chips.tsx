import type { PublicStaffMember } from '@dayline/core';
import { Users } from 'lucide-react';
import type { ReactNode } from 'react';
import { ChipGroup } from '@/components/controls/chip-group';
import { Avatar } from '@/components/display/avatar';
import { IconCircle } from '@/components/display/icon-circle';
import { usePublicPage } from '@/hooks/data/shop-page';
import { listServiceStaff, offersAnyone, type Choice } from '../choice';
import { PickerSection } from '../slot-picker/picker-section';

const AVATAR_SIZE = 30;

const ANYONE_OPTION = {
  value: undefined,
  label: 'Anyone',
  leading: <IconCircle icon={Users} tone="blue" size={AVATAR_SIZE} />,
};

interface StaffChipsProps {
  choice: Choice;
  onChange: (staffMember: PublicStaffMember | null) => void;
}

export function StaffChips({ choice, onChange }: StaffChipsProps): ReactNode {
  const staff = listServiceStaff(usePublicPage(), choice.service);
  const options = staff.map(({ id, displayName, photoId }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} photoId={photoId} size={AVATAR_SIZE} />,
  }));

  return (
    <PickerSection title="With">
      <ChipGroup
        label="With"
        options={
          offersAnyone(choice.service) ? [ANYONE_OPTION, ...options] : options
        }
        value={choice.staffMember?.id}
        onChange={(staffId) =>
          onChange(staff.find(({ id }) => id === staffId) ?? null)
        }
      />
    </PickerSection>
  );
}
