import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { IconCircle } from '@/components/display/icon-circle';
import { OptionSheet, type Option } from '@/components/sheets/option-sheet';
import { toStaffOption } from '../bookings/filters/staff-chip';

interface ColleagueSheetProps {
  absentMember: StaffMember;
  /** Those who are free, given the other choices. */
  colleagues: StaffMember[];
  value: string | null;
  onSelect: (staffId: string | null) => void;
}

export function ColleagueSheet({
  absentMember,
  colleagues,
  value,
  onSelect,
}: ColleagueSheetProps): ReactNode {
  const options: Option<string | null>[] = [
    ...colleagues.map(toStaffOption),
    {
      value: null,
      label: 'Leave as it is',
      detail: `Stays with ${absentMember.displayName}`,
      leading: <IconCircle icon="minus" tone="neutral" />,
    },
  ];
  return (
    <OptionSheet
      title="Who is free to cover?"
      options={options}
      value={value}
      onSelect={onSelect}
    />
  );
}
