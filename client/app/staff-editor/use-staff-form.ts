import {
  createStaffMemberSchema,
  type CreateStaffMemberRequest,
  type Service,
  type StaffMember,
} from '@dayline/core';
import { useMemo } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useStoredValues, useZodForm } from '@/hooks/use-zod-form';

/** The form of `staffMember`, or of a new person for null. */
export function useStaffForm(
  staffMember: StaffMember | null,
  services: Service[],
): UseFormReturn<CreateStaffMemberRequest, unknown, CreateStaffMemberRequest> {
  const storedValues = useMemo(
    () => staffMember && getStaffValues(staffMember),
    [staffMember],
  );
  const form = useZodForm(
    createStaffMemberSchema,
    storedValues ?? getNewStaffValues(services),
  );
  useStoredValues(form, storedValues);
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
