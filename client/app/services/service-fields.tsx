import { INTEGER_BOUNDS, type Service, type StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { Stepper } from '@/components/controls/stepper';
import { useStyles as useInputStyles } from '@/components/controls/text-input-styles';
import { Text } from '@/components/display/text';
import { Notice } from '@/components/feedback/notice';
import { FormField } from '@/components/forms/form-field';
import { SelectField } from '@/components/forms/select-field';
import { TextField } from '@/components/forms/text-field';
import { toggleId } from '@/components/forms/toggle-id';
import { useScaledWindowSize } from '@/hooks/device/use-scaled-window-size';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { listDurationOptions } from './duration-options';
import { useStyles } from './service-fields-styles';
import type { ServiceFormValues } from './service-form-schema';
import { TimetableFields } from './timetable/timetable-fields';

/** In a narrower window, Price and Duration each take a line. */
const MIN_WIDTH_FOR_PAIR = 340;

interface ServiceFieldsProps {
  control: Control<ServiceFormValues, unknown, unknown>;
  /** Undefined for a new service. */
  service: Service | undefined;
  staff: StaffMember[];
}

export function ServiceFields({
  control,
  service,
  staff,
}: ServiceFieldsProps): ReactNode {
  const styles = useStyles();
  const inputStyles = useInputStyles();
  const colors = useColors();
  const isNarrow = useScaledWindowSize().width < MIN_WIDTH_FOR_PAIR;
  const { shop } = useCurrentShop();
  const currencySymbol = useFormatter().getCurrencySymbol(shop.currency);
  const assignableStaff = staff.filter(
    ({ id, active }) => active || service?.staffIds.includes(id),
  );

  return (
    <>
      <TextField
        control={control}
        name="name"
        label="Name"
        placeholder="What customers will book"
        autoFocus={service === undefined}
        autoCapitalize="sentences"
        autoComplete="off"
        enterKeyHint="next"
      />
      <View style={isNarrow ? styles.stack : styles.pair}>
        <View style={!isNarrow && styles.pairedField}>
          <TextField
            control={control}
            name="price"
            label="Price"
            inputMode="decimal"
            autoComplete="off"
            enterKeyHint="done"
            leading={<Text color={colors.secondary}>{currencySymbol}</Text>}
          />
        </View>
        <View style={!isNarrow && styles.pairedField}>
          <SelectField
            control={control}
            name="durationMin"
            label="Duration"
            options={listDurationOptions(INTEGER_BOUNDS.durationMin)}
          />
        </View>
      </View>
      <SelectField
        control={control}
        name="bufferMin"
        label="Clean-up time"
        hint="Kept free after each booking."
        options={listDurationOptions(
          INTEGER_BOUNDS.bufferMin,
          service?.bufferMin,
        )}
      />
      <FormField
        control={control}
        name="capacity"
        label="People at a time"
        hint="For a class or a group, the price is per person."
      >
        {({ value, onChange }) => (
          <View style={[inputStyles.box, styles.capacity]}>
            <Text style={styles.capacityText}>
              {value === 1 ? 'One-on-one' : `Up to ${value} people`}
            </Text>
            <Stepper
              label="people at a time"
              value={value}
              bounds={INTEGER_BOUNDS.capacity}
              onChange={onChange}
            />
          </View>
        )}
      </FormField>
      <FormField control={control} name="staffIds" label="Who performs it">
        {({ value, onChange }) => (
          <StaffChips
            staff={assignableStaff}
            selectedIds={value}
            onChange={onChange}
          />
        )}
      </FormField>
      <TimetableFields
        control={control}
        serviceId={service?.id}
        staff={staff}
      />
      <TextField
        control={control}
        name="description"
        label="Description"
        placeholder="What's included, and how to prepare"
        isOptional
        multiline
      />
    </>
  );
}

interface StaffChipsProps {
  staff: StaffMember[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
}

function StaffChips({
  staff,
  selectedIds,
  onChange,
}: StaffChipsProps): ReactNode {
  return (
    <>
      <ChipGroup role="group" label="Who performs it">
        {staff.map(({ id, displayName, photoId, active }) => (
          <Chip
            key={id}
            role="checkbox"
            label={active ? displayName : `${displayName} (inactive)`}
            avatarName={displayName}
            avatarPhotoId={photoId}
            isSelected={selectedIds.includes(id)}
            onPress={() => onChange(toggleId(selectedIds, id, staff))}
          />
        ))}
      </ChipGroup>
      {selectedIds.length === 0 && (
        <Notice
          tone="warning"
          icon="alert-triangle"
          title="It can't be booked until someone performs it."
          message={
            staff.length === 0
              ? 'Save it, then add someone to the schedule in Staff.'
              : undefined
          }
        />
      )}
    </>
  );
}
