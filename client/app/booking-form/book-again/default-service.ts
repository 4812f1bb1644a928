import type { BookableService } from '../use-catalog';
import type { Rebooking } from './use-rebooking';

/** Prefers the service `serviceId`, then one that `staffId` performs, then the first. */
export function findDefaultService(
  services: BookableService[],
  { serviceId, staffId }: Rebooking,
): BookableService | undefined {
  return (
    services.find(({ id }) => id === serviceId) ??
    services.find(({ staff }) => staff.some(({ id }) => id === staffId)) ??
    services[0]
  );
}
