import type { BookableService } from '../use-catalog';
import type { Rebooking } from './use-rebooking';

/** Prefers the service `serviceId`, then one that `staffId` performs, then the first. A class comes last. */
export function findDefaultService(
  services: BookableService[],
  { serviceId, staffId }: Rebooking,
): BookableService | undefined {
  const sortedServices = [
    ...services.filter(({ startTimes }) => startTimes.length === 0),
    ...services.filter(({ startTimes }) => startTimes.length > 0),
  ];
  return (
    services.find(({ id }) => id === serviceId) ??
    sortedServices.find(({ staff }) =>
      staff.some(({ id }) => id === staffId),
    ) ??
    sortedServices[0]
  );
}
