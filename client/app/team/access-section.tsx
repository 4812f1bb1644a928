import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { SectionHeader } from '@/components/layout/section-header';

/** The role and account of `staffMember`, for an owner or a manager. Each action saves at once. */
export function AccessSection({
  staffMember,
}: {
  staffMember: StaffMember;
}): ReactNode {
  return <SectionHeader title={`Access for ${staffMember.displayName}`} />;
}
