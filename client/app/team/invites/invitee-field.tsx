import type { CreateInviteRequest } from '@dayline/core';
import type { ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { FieldFrame } from '@/components/forms/field-frame';
import { listPeople, useTeam, type Person } from '../people';

const LABEL = 'Who is it for?';

interface InviteeFieldProps {
  control: Control<CreateInviteRequest, unknown, unknown>;
}

/** Renders nothing unless a staff member has no account. */
export function InviteeField({ control }: InviteeFieldProps): ReactNode {
  const { data: team } = useTeam();
  const { value, onChange } = useController({ control, name: 'staffId' }).field;
  const people = team ? listPeople(team).filter(({ member }) => !member) : [];
  if (people.length === 0) return null;

  const invitee = people.find(({ id }) => id === value);
  return (
    <FieldFrame label={LABEL} hint={describeEffect(invitee)}>
      <ChipGroup label={LABEL}>
        <Chip
          role="radio"
          label="Someone new"
          isSelected={value === null}
          onPress={() => onChange(null)}
        />
        {people.map(({ id, name, staffMember }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            avatarName={name}
            avatarPhotoId={staffMember?.photoId}
            isSelected={value === id}
            onPress={() => onChange(id)}
          />
        ))}
      </ChipGroup>
    </FieldFrame>
  );
}

function describeEffect(invitee: Person | undefined): string {
  if (!invitee) return 'They get a new profile when they join.';
  return invitee.invite
    ? 'This replaces their open invite, whose code will stop working.'
    : 'They take over their existing profile and bookings.';
}
