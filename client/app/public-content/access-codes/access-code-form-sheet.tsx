import {
  createAccessCodeSchema,
  LENGTH_BOUNDS,
  type AccessCode,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text-field';
import { Sheet } from '@/components/sheets/sheet';
import { useSheetDiscardGuard } from '@/components/sheets/use-sheet-discard-guard';
import { useSaveAccessCode } from '@/hooks/data/access-codes';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { describeError } from '@/services/error-messages';

const CODE_LENGTH = LENGTH_BOUNDS.accessCode;

/** Core's schema, with an empty `code` omitted so that the server generates one. */
const formSchema = createAccessCodeSchema.extend({
  code: z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(createAccessCodeSchema.shape.code),
});

interface AccessCodeFormSheetProps {
  /** The code to rename. Without it, the sheet creates one. */
  accessCode?: AccessCode;
  /** Called after the sheet has closed. */
  onSaved?: (accessCode: AccessCode) => void;
}

export function AccessCodeFormSheet({
  accessCode,
  onSaved,
}: AccessCodeFormSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useSaveAccessCode(accessCode);
  const form = useZodForm(formSchema, {
    label: accessCode?.label ?? '',
    code: '',
  });
  const dismissSheet = useSheetDiscardGuard(form.formState.isDirty);
  const isNew = accessCode === undefined;

  function submitCode(): void {
    submitForm(form, (values) =>
      save(values, {
        onSuccess(savedCode) {
          closeSheet();
          showToast({
            kind: 'success',
            message: isNew ? 'Code created' : 'Code renamed',
          });
          onSaved?.(savedCode);
        },
        onRefusal: {
          code_taken: (error) =>
            form.setError(
              'code',
              { message: describeError(error) },
              { shouldFocus: true },
            ),
        },
        onRetry: submitCode,
      }),
    );
  }

  return (
    <Sheet
      title={isNew ? 'New access code' : `Rename ${accessCode.code}`}
      onDismiss={dismissSheet}
      footer={
        <Button
          label={isNew ? 'Create code' : 'Save'}
          isLoading={isSaving}
          requiresNetwork
          onPress={submitCode}
        />
      }
    >
      <TextField
        control={form.control}
        name="label"
        label="Name"
        placeholder="Who it's for"
        hint="Only your team sees this."
        isOptional
        autoFocus={!isNew}
        enterKeyHint={isNew ? 'next' : 'done'}
      />
      {isNew && (
        <TextField
          control={form.control}
          name="code"
          label="Your own code"
          hint={`${CODE_LENGTH.min} to ${CODE_LENGTH.max} letters, numbers or dashes. Leave it empty and we'll make one.`}
          isOptional
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
      )}
    </Sheet>
  );
}
