import type { ReactNode } from 'react';
import type { FieldPath, FieldValues } from 'react-hook-form';
import type { FieldProps } from '@/components/forms/form-field';
import { TextField } from '@/components/forms/text-field';

/** The first field for a user with no `displayName` who creates or joins a shop. */
export function UserNameField<
  Values extends FieldValues,
  Name extends FieldPath<Values>,
>({ control, name }: Omit<FieldProps<Values, Name>, 'label'>): ReactNode {
  return (
    <TextField
      control={control}
      name={name}
      label="Your name"
      hint="This is how you appear on the schedule."
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="next"
    />
  );
}
