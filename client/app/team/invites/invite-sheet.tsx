import {
  createInviteSchema,
  INVITE_ROLES,
  type Invite,
  type StaffMember,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { FormField } from '@/components/forms/form-field';
import { Sheet } from '@/components/sheets/sheet';
import { useCreateInvite } from '@/hooks/data/invites';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { RoleOptions } from '../role-options';
import { InviteCodeSheet } from './invite-code-sheet';
import { InviteeField } from './invitee-field';

interface InviteSheetProps {
  /** Without it, the sheet asks who the invite is for. */
  staffMember?: StaffMember;
}

export function InviteSheet({ staffMember }: InviteSheetProps): ReactNode {
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const createInvite = useCreateInvite();
  const [invite, setInvite] = useState<Invite | null>(null);
  const form = useZodForm(createInviteSchema, {
    role: 'staff',
    staffId: staffMember?.id ?? null,
  });

  function reportExistingAccount(): void {
    closeSheet();
    showToast({ kind: 'error', message: "They've already joined this shop." });
  }

  function submitInvite(): void {
    submitForm(form, (request) =>
      createInvite.save(request, {
        onSuccess: setInvite,
        onRefusal: { already_member: reportExistingAccount },
        onRetry: submitInvite,
        failureMessage: "Couldn't create the invite.",
      }),
    );
  }

  if (invite) return <InviteCodeSheet invite={invite} />;
  return (
    <Sheet
      title={`Invite ${staffMember?.displayName ?? 'to your team'}`}
      footer={
        <Button
          label="Create invite code"
          isLoading={createInvite.isSaving}
          requiresNetwork
          onPress={submitInvite}
        />
      }
    >
      <FormField control={form.control} name="role" label="What can they do?">
        {({ value, onChange }) => (
          <RoleOptions roles={INVITE_ROLES} value={value} onChange={onChange} />
        )}
      </FormField>
      {!staffMember && <InviteeField control={form.control} />}
    </Sheet>
  );
}
