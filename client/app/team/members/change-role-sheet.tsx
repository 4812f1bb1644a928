import {
  canManageRole,
  ROLES,
  updateMembershipSchema,
  type Role,
} from '@dayline/core';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { FormField } from '@/components/forms/form-field';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useChangeRole } from '@/hooks/data/team';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { submitForm, useZodForm } from '@/hooks/use-zod-form';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import { RoleOptions } from '../role-options';
import type { MemberProps } from './member-props';

export function ChangeRoleSheet({ member, name }: MemberProps): ReactNode {
  const { membership } = useCurrentShop();
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const changeRole = useChangeRole(member.id);
  const form = useZodForm(updateMembershipSchema, { role: member.role });
  const role = useWatch({ control: form.control, name: 'role' });
  const [isConfirming, setIsConfirming] = useState(false);
  const isCurrentUser = member.id === membership.id;

  function saveRole(newRole: Role, onRetry?: () => void): void {
    changeRole.save(newRole, {
      onSuccess() {
        closeSheet();
        const message = `Role changed to ${LABEL_BY_ROLE[newRole]}`;
        showToast({ kind: 'success', message });
      },
      onRetry,
      failureMessage: "Couldn't change the role.",
    });
  }

  function submitRole(): void {
    submitForm(form, (request) => {
      // Nobody can raise their own role, so any change of it is a demotion.
      if (isCurrentUser || request.role === 'owner') {
        setIsConfirming(true);
      } else {
        saveRole(request.role, submitRole);
      }
    });
  }

  if (isConfirming) {
    return (
      <ConfirmSheet
        title={isCurrentUser ? 'Lower your own role?' : 'Add an owner?'}
        message={
          isCurrentUser
            ? describeOwnDemotion(role)
            : `${name} will be able to do everything you can, including removing you and deleting the shop.`
        }
        action={{
          variant: isCurrentUser ? 'danger' : 'primary',
          label: isCurrentUser ? 'Lower my role' : 'Make owner',
          isLoading: changeRole.isSaving,
          requiresNetwork: true,
          onPress: () => saveRole(role),
        }}
        cancelLabel="Keep current role"
      />
    );
  }
  return (
    <Sheet
      title="Change role"
      footer={
        <Button
          label="Save role"
          isDisabled={role === member.role}
          isLoading={changeRole.isSaving}
          requiresNetwork
          onPress={submitRole}
        />
      }
    >
      <FormField
        control={form.control}
        name="role"
        label={isCurrentUser ? 'What can you do?' : `What can ${name} do?`}
      >
        {({ value, onChange }) => (
          <RoleOptions
            roles={ROLES.filter((option) => canManageRole(membership, option))}
            value={value}
            onChange={onChange}
          />
        )}
      </FormField>
    </Sheet>
  );
}

function describeOwnDemotion(role: Role): string {
  return role === 'manager'
    ? "As a manager, you won't be able to manage owners, or transfer or delete the shop. Only an owner can undo this."
    : "As staff, you'll see only your own bookings and won't be able to edit the shop. You can't undo this yourself.";
}
