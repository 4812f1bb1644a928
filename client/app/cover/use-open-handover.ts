import { hasMinimumRole, MAX_DATE } from '@dayline/core';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useStackNavigation } from '@/hooks/use-stack-navigation';

export const HANDOVER_LABEL = 'Hand over to colleagues';

/** Returns what opens Cover for all upcoming bookings of `staffId`; undefined without one, or for the staff role. */
export function useOpenHandover(
  staffId: string | undefined,
): (() => void) | undefined {
  const navigation = useStackNavigation();
  const { membership } = useCurrentShop();
  if (!staffId || !hasMinimumRole(membership, 'manager')) return undefined;
  return () => navigation.navigate('Cover', { staffId, to: MAX_DATE });
}
