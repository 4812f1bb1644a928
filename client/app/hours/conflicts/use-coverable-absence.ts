import { hasMinimumRole, type CreateDayOffRequest } from '@dayline/core';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useNow } from '@/hooks/use-now';
import type { StackParams } from '@/navigation/types';

/**
 * Returns a function that gives the Cover screen's params for a day off. They are
 * undefined for the shop's day off, for the staff role and without an active colleague.
 */
export function useCoverableAbsence(): (
  dayOff: CreateDayOffRequest,
) => StackParams['Cover'] | undefined {
  const { membership } = useCurrentShop();
  const { today } = useNow();
  const { data: staff = [] } = useStaff();
  return ({ staffId, startDate, endDate }) => {
    if (!staffId || !hasMinimumRole(membership, 'manager')) return undefined;
    if (!staff.some(({ id, active }) => active && id !== staffId)) {
      return undefined;
    }
    return {
      staffId,
      from: startDate < today ? today : startDate,
      to: endDate,
    };
  };
}
