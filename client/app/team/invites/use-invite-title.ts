import type { Invite } from '@dayline/core';
import { useStaff } from '@/hooks/data/staff';

export function useInviteTitle({ staffId }: Invite): string {
  const { data: staff } = useStaff();
  const staffMember = staff?.find(({ id }) => id === staffId);
  return `Invite for ${staffMember?.displayName ?? 'someone new'}`;
}
