import {
  hasMinimumRole,
  type CreateStaffMemberRequest,
  type Service,
  type StaffMember,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Notice } from '@/components/feedback/notice';
import type { QueryFreshness } from '@/components/feedback/stale-data-banner';
import { useDiscardGuard } from '@/components/forms/use-discard-guard';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { hasChangedFields } from '@/hooks/saving/changed-fields';
import { useSaveStaffMember } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { submitForm } from '@/hooks/use-zod-form';
import { AccessSection } from '../team/access-section';
import { DeleteStaffSheet } from './delete-staff-sheet';
import { PortraitPicker } from './portrait/portrait-picker';
import { UNSENT_PORTRAIT_WORDING, usePortrait } from './portrait/use-portrait';
import { StaffFields } from './staff-fields';
import { useStaffForm } from './use-staff-form';
import { WorkSection } from './work-section';

interface StaffFormProps {
  header: ReactNode;
  /** Null until a new person is saved. */
  staffMember: StaffMember | null;
  services: Service[];
  query: QueryFreshness;
}

export function StaffForm({
  header,
  staffMember,
  services,
  query,
}: StaffFormProps): ReactNode {
  const canManage = hasMinimumRole(useCurrentShop().membership, 'manager');
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const showToast = useShowToast();
  const saveStaffMember = useSaveStaffMember(staffMember);
  const portrait = usePortrait(staffMember);
  const form = useStaffForm(staffMember, services);
  const { isDirty } = form.formState;
  const hasUnsavedEdits = isDirty || portrait.unsentUri !== null;
  const { allowLeaving } = useDiscardGuard(
    hasUnsavedEdits,
    isDirty ? undefined : UNSENT_PORTRAIT_WORDING,
  );

  function filterServiceIds(serviceIds: string[] = []): string[] | undefined {
    // The server answers 403 to `serviceIds` from the staff role.
    if (!canManage) return undefined;
    // A service that was deleted while the form was open has no chip to clear it with.
    return serviceIds.filter(
      (serviceId) =>
        staffMember?.serviceIds.includes(serviceId) ||
        services.some(({ id }) => id === serviceId),
    );
  }

  function submitProfile(): void {
    const sentValues = form.getValues();
    submitForm(form, (request) =>
      saveStaffMember.save(
        { ...request, serviceIds: filterServiceIds(request.serviceIds) },
        {
          onRetry: submitProfile,
          onSuccess(savedMember) {
            // The editor stays on the stored person in case their photo fails to upload.
            navigation.setParams({ staffId: savedMember.id });
            portrait.sendUnsentPhoto(savedMember, () => finishSave(sentValues));
          },
        },
      ),
    );
  }

  function finishSave(sentValues: CreateStaffMemberRequest): void {
    showToast({ kind: 'success', message: 'Profile saved' });
    const hasNewerEdits = hasChangedFields(form.getValues(), [sentValues]);
    if (!hasNewerEdits && navigation.isFocused()) closeEditor();
  }

  function finishDeletion(): void {
    showToast({ kind: 'success', message: 'Staff member deleted' });
    closeEditor();
  }

  function closeEditor(): void {
    allowLeaving();
    navigation.goBack();
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Save"
          isLoading={saveStaffMember.isSaving || portrait.isBusy}
          requiresNetwork
          onPress={submitProfile}
        />
      }
      query={query}
    >
      <ScrollContent isForm>
        <PortraitPicker
          staffMember={staffMember}
          portrait={portrait}
          canRemove
          isDisabled={saveStaffMember.isSaving}
        />
        <StaffFields
          control={form.control}
          staffMember={staffMember}
          services={services}
          canManage={canManage}
        />
        {staffMember ? (
          <WorkSection staffMember={staffMember} canManage={canManage} />
        ) : (
          <Notice
            tone="blue"
            icon="info"
            title="They don't need an account"
            message="After you save, you can set their hours or invite them to use Dayline."
          />
        )}
        {staffMember && canManage && (
          <>
            <AccessSection
              staffMember={staffMember}
              hasUnsavedEdits={hasUnsavedEdits}
            />
            <Button
              variant="dangerTinted"
              size="small"
              icon="trash-2"
              label="Delete staff member"
              requiresNetwork
              onPress={() =>
                openSheet(
                  <DeleteStaffSheet
                    staffMember={staffMember}
                    onDeleted={finishDeletion}
                  />,
                )
              }
            />
          </>
        )}
      </ScrollContent>
    </Screen>
  );
}
