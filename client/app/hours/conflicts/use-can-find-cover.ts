import { hasMinimumRole } from '@dayline/core';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';

/** Tells whether the user may arrange cover, and the shop has a colleague to ask. */
export function useCanFindCover(): boolean {
  const { membership } = useCurrentShop();
  const { data: staff = [] } = useStaff();
  return hasMinimumRole(membership, 'manager') && staff.length > 1;
}
