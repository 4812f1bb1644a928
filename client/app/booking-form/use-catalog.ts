import {
  canActForStaff,
  listBookableStaff,
  type BookingSettings,
  type DateHours,
  type DayOff,
  type HoursRange,
  type Service,
  type StaffMember,
} from '@dayline/core';
import {
  useDateHours,
  useDaysOff,
  useHours,
} from '@/hooks/data/schedule/hours';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useServices } from '@/hooks/data/services';
import { useBookingSettings } from '@/hooks/data/booking-settings';
import { useStaff } from '@/hooks/data/staff';
import { useCurrentShop } from '@/hooks/use-current-shop';

export interface BookableService extends Service {
  /** Who the user may book for it: at least one person. */
  staff: StaffMember[];
}

/** What the user may book, and the shop's rules for when. */
export interface Catalog {
  services: BookableService[];
  hours: HoursRange[];
  daysOff: DayOff[];
  dateHours: DateHours[];
  settings: BookingSettings;
}

/** Leaves out the services whose capacity is below `partySize`. */
export function useCatalog(partySize = 1): Loadable<Catalog> {
  const { membership } = useCurrentShop();
  const query = combineQueries({
    services: useServices(),
    staff: useStaff(),
    hours: useHours(),
    daysOff: useDaysOff(),
    dateHours: useDateHours(),
    settings: useBookingSettings(),
  });
  if (!query.data) return { ...query, data: undefined };

  const { services, staff, ...rules } = query.data;
  const permittedStaff = staff.filter(({ id }) =>
    canActForStaff(membership, id),
  );
  const bookableServices = services
    .filter(({ capacity }) => capacity >= partySize)
    .map((service) => ({
      ...service,
      staff: listBookableStaff(service, permittedStaff),
    }))
    .filter((service) => service.staff.length > 0);
  return { ...query, data: { ...rules, services: bookableServices } };
}
