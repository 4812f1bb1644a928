import { useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { Chip } from '@/components/choices/chip';
import { ChipGroup } from '@/components/choices/chip-group';
import { FieldFrame } from '@/components/forms/field-frame';
import { TextField } from '@/components/forms/text-field';
import { playSelectionHaptic } from '@/services/haptics';
import type { TimeBlockFieldProps } from './field-props';
import { useStyles } from './fields-styles';

const QUICK_LABELS = ['Lunch', 'Break', 'Meeting', 'Training', 'Personal'];
const HINT = 'Only your team sees this.';

/** Picks a common label with one tap. "Other" adds a text input. */
export function LabelField({ control }: TimeBlockFieldProps): ReactNode {
  const styles = useStyles();
  const {
    field: { value: label, onChange },
  } = useController({ control, name: 'label' });
  const [initialLabel] = useState(label);
  const [isCustom, setIsCustom] = useState(!QUICK_LABELS.includes(label));

  function selectLabel(newLabel: string): void {
    playSelectionHaptic();
    setIsCustom(!QUICK_LABELS.includes(newLabel));
    onChange(newLabel);
  }

  return (
    <View style={styles.group}>
      <FieldFrame label="What for" hint={isCustom ? undefined : HINT}>
        <ChipGroup label="What for">
          {QUICK_LABELS.map((quickLabel) => (
            <Chip
              key={quickLabel}
              role="radio"
              label={quickLabel}
              isSelected={!isCustom && label === quickLabel}
              onPress={() => selectLabel(quickLabel)}
            />
          ))}
          <Chip
            role="radio"
            label="Other"
            isSelected={isCustom}
            onPress={() => selectLabel(isCustom ? label : '')}
          />
        </ChipGroup>
      </FieldFrame>
      {isCustom && (
        <TextField
          control={control}
          name="label"
          label="Label"
          hint={HINT}
          placeholder="Dentist, stock take…"
          isOptional
          // Opening a stored block must not raise the keyboard.
          autoFocus={label !== initialLabel}
          autoCapitalize="sentences"
          autoComplete="off"
          enterKeyHint="done"
        />
      )}
    </View>
  );
}
