import type {
  CreateStaffMemberRequest,
  Service,
  StaffMember,
} from '@dayline/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { FieldFrame } from '@/components/forms/field-frame';
import { FormField } from '@/components/forms/form-field';
import { TextField } from '@/components/forms/text-field';
import { toggleId } from '@/components/forms/toggle-id';

interface StaffFieldsProps {
  control: Control<CreateStaffMemberRequest, unknown, unknown>;
  /** Null for a new person. */
  staffMember: StaffMember | null;
  services: Service[];
  canManage: boolean;
}

export function StaffFields({
  control,
  staffMember,
  services,
  canManage,
}: StaffFieldsProps): ReactNode {
  const serviceNames = services
    .filter(({ id }) => staffMember?.serviceIds.includes(id))
    .map(({ name }) => name);

  return (
    <>
      <TextField
        control={control}
        name="displayName"
        label="Display name"
        hint="Customers see this name when they book."
        autoFocus={staffMember === null}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="title"
        label="Title"
        placeholder="Stylist, barber…"
        isOptional
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="next"
      />
      <TextField
        control={control}
        name="bio"
        label="Bio"
        placeholder="Experience, specialties and style"
        isOptional
        multiline
      />
      {canManage ? (
        <FormField control={control} name="serviceIds" label="Services">
          {({ value = [], onChange }) => (
            <ServiceChips
              services={services}
              selectedIds={value}
              onChange={onChange}
            />
          )}
        </FormField>
      ) : (
        <FieldFrame
          label="Services"
          hint="An owner or a manager chooses your services."
        >
          <Text>{serviceNames.join(', ') || 'None yet'}</Text>
        </FieldFrame>
      )}
    </>
  );
}

interface ServiceChipsProps {
  services: Service[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function ServiceChips({
  services,
  selectedIds,
  onChange,
}: ServiceChipsProps): ReactNode {
  if (services.length === 0) {
    return <Text variant="detail">Your shop has no services yet.</Text>;
  }
  return (
    <>
      <ChipGroup role="group" label="Services">
        {services.map(({ id, name, active }) => (
          <Chip
            key={id}
            role="checkbox"
            label={active ? name : `${name} (off)`}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleId(selectedIds, id, services))}
          />
        ))}
      </ChipGroup>
      {selectedIds.length === 0 && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title="They can't be booked until they perform a service."
        />
      )}
    </>
  );
}
