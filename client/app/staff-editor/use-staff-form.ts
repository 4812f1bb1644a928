import {
  createStaffMemberSchema,
  type CreateStaffMemberRequest,
  type Service,
  type StaffMember,
} from '@dayline/core';
import { useLayoutEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useZodForm } from '@/hooks/use-zod-form';

/** The form of `staffMember`, or of a new person for null. A field with no edits follows `staffMember`, which may start as a stale copy. */
export function useStaffForm(
  staffMember: StaffMember | null,
  services: Service[],
): UseFormReturn<CreateStaffMemberRequest, unknown, CreateStaffMemberRequest> {
  const form = useZodForm(
    createStaffMemberSchema,
    staffMember ? getStaffValues(staffMember) : getNewStaffValues(services),
  );
  const { reset } = form;

  useLayoutEffect(() => {
    if (staffMember)
      reset(getStaffValues(staffMember), { keepDirtyValues: true });
  }, [staffMember, reset]);

  return form;
}

function getStaffValues({
  displayName,
  title,
  bio,
  serviceIds,
}: StaffMember): CreateStaffMemberRequest {
  return { displayName, title, bio, serviceIds };
}

function getNewStaffValues(services: Service[]): CreateStaffMemberRequest {
  const serviceIds = services
    .filter(({ active }) => active)
    .map(({ id }) => id);
  return { displayName: '', title: '', bio: '', serviceIds };
}
