import { canActForStaff, type StaffMember } from '@dayline/core';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';
import type { CalendarPeriod } from '../use-calendar-period';

interface ViewToggle {
  isWeek: boolean;
  /** Undefined while there is no staff member whose week to show. */
  toggleView: (() => void) | undefined;
}

/** Lists those whose week the user can open: the active staff, and the one on screen. */
export function useWeekStaff({ range }: CalendarPeriod): StaffMember[] {
  const { membership } = useCurrentShop();
  const { data: staff = [] } = useStaff();
  return staff
    .filter(({ id }) => canActForStaff(membership, id))
    .filter(({ id, active }) => active || id === range.staffId);
}

/** The week opens on the user's own bookings, or else on the first staff member's. */
export function useViewToggle(period: CalendarPeriod): ViewToggle {
  const { membership } = useCurrentShop();
  const staff = useWeekStaff(period);
  if (period.range.staffId) {
    return { isWeek: true, toggleView: () => period.showDay(period.date) };
  }
  const member = staff.find(({ id }) => id === membership.staffId) ?? staff[0];
  return {
    isWeek: false,
    toggleView: member && (() => period.showWeek(member.id)),
  };
}
