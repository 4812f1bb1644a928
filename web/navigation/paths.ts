/** The site's own paths. core/urls.ts has those that emails link to. */
import { getShopPath } from '@dayline/core';

export const BOOKINGS_PATH = '/account';
export const SETTINGS_PATH = '/account/settings';

/** What is already chosen when the booking flow opens. */
interface Preselection {
  serviceId?: string;
  staffId?: string;
}

/** Returns the first step of the booking flow that `preselection` leaves open. */
export function getNewBookingPath(
  slug: string,
  { serviceId, staffId }: Preselection = {},
): string {
  const query = new URLSearchParams();
  if (serviceId) query.set('service', serviceId);
  if (staffId) query.set('staff', staffId);
  return `${getShopPath(slug)}/${serviceId ? 'time' : 'services'}?${query}`;
}
