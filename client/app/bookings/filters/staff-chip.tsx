import type { ReactNode } from 'react';
import { Chip } from '@/components/controls/chip';
import { OptionSheet, type Option } from '@/components/sheets/option-sheet';
import { useStaff } from '@/hooks/data/staff';
import { useSheet } from '@/hooks/use-sheet';

interface StaffChipProps {
  staffId: string | null;
  onChange: (staffId: string | null) => void;
}

/** Renders nothing until the staff have loaded. */
export function StaffChip({ staffId, onChange }: StaffChipProps): ReactNode {
  const { data: staff } = useStaff();
  const { openSheet } = useSheet();
  if (!staff) return null;

  const options: Option<string | null>[] = [
    { value: null, label: 'Everyone' },
    ...staff.map(({ id, displayName, title }) => ({
      value: id,
      label: displayName,
      detail: title,
    })),
  ];
  return (
    <Chip
      role="button"
      label={staff.find(({ id }) => id === staffId)?.displayName ?? 'Staff'}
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
