import { updateUserSchema, type StaffMember, type User } from '@dayline/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { Button } from '@/components/controls/button';
import { Switch } from '@/components/controls/switch';
import { TextField } from '@/components/forms/text-field';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/sheets/sheet';
import { useSheetDiscardGuard } from '@/components/sheets/use-sheet-discard-guard';
import { useChangeName } from '@/hooks/data/account';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';

const nameFormSchema = updateUserSchema
  .pick({ displayName: true })
  .required()
  .extend({ renamesStaffMember: z.boolean() });

interface NameSheetProps {
  user: User;
  /** The user's staff member in the open shop, which can take the name too. */
  staffMember: StaffMember | null;
}

export function NameSheet({ user, staffMember }: NameSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useChangeName();
  const initialName = user.displayName || (staffMember?.displayName ?? '');
  const form = useZodForm(nameFormSchema, {
    displayName: initialName,
    // A staff name that differs from the account's is deliberate, so it is kept by default.
    renamesStaffMember: staffMember?.displayName === initialName,
  });
  const dismissSheet = useSheetDiscardGuard(form.formState.isDirty);
  const {
    field: { value: isSwitchOn, onChange: setSwitchOn },
  } = useController({ control: form.control, name: 'renamesStaffMember' });

  function submitName(): void {
    submitForm(form, ({ displayName, renamesStaffMember }) =>
      save(
        { displayName, staffMember: renamesStaffMember ? staffMember : null },
        {
          onRetry: submitName,
          onSuccess() {
            closeSheet();
            showToast({ kind: 'success', message: 'Name saved' });
          },
        },
      ),
    );
  }

  return (
    <Sheet
      title="Account name"
      onDismiss={dismissSheet}
      footer={
        <Button
          label="Save"
          isLoading={isSaving}
          requiresNetwork
          onPress={submitName}
        />
      }
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Used for your staff profile when you join a shop."
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
      {staffMember && (
        <Row
          title="Show it to customers too"
          subtitle={`In this shop, they see you as ${staffMember.displayName}.`}
          trailing={
            <Switch
              label="Show it to customers too"
              value={isSwitchOn}
              onChange={setSwitchOn}
            />
          }
        />
      )}
    </Sheet>
  );
}
