import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { Chip } from '@/components/choices/chip';
import { ChoiceStrip } from './choice-strip';

interface StaffChipsProps {
  staff: StaffMember[];
  /** Null for Anyone. */
  selectedId: string | null;
  offersAnyone?: boolean;
  onSelect: (staffId: string | null) => void;
}

export function StaffChips({
  staff,
  selectedId,
  offersAnyone = true,
  onSelect,
}: StaffChipsProps): ReactNode {
  const options = offersAnyone ? [null, ...staff] : staff;
  const choices = options.map((staffMember) => {
    const id = staffMember?.id ?? null;
    const element = (
      <Chip
        role="radio"
        label={staffMember?.displayName ?? 'Anyone'}
        avatarName={staffMember?.displayName}
        avatarPhotoId={staffMember?.photoId}
        isSelected={id === selectedId}
        onPress={() => onSelect(id)}
      />
    );
    return { id, element };
  });
  return (
    <ChoiceStrip label="Staff" choices={choices} selectedId={selectedId} />
  );
}
