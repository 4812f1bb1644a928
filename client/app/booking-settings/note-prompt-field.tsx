import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { SuggestionChips } from '@/components/forms/suggestion-chips';
import { TextField } from '@/components/forms/text-field';
import { useStyles } from './setting-card-styles';
import type { SettingsControl } from './settings-form-schema';

const SUGGESTED_PROMPTS = [
  'Any allergies?',
  'First visit with us?',
  'Any requests?',
];

export function NotePromptField({
  control,
}: {
  control: SettingsControl;
}): ReactNode {
  const styles = useStyles();
  const {
    field: { value, onChange },
  } = useController({ control, name: 'notePrompt' });
  return (
    <View style={styles.noteField}>
      <TextField
        control={control}
        name="notePrompt"
        label="Question for customers"
        placeholder="Type or pick one"
        isOptional
        enterKeyHint="done"
      />
      <SuggestionChips
        suggestions={SUGGESTED_PROMPTS}
        value={value ?? undefined}
        onSelect={onChange}
      />
    </View>
  );
}
