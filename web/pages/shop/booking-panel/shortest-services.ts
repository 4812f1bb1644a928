import type { PublicService } from '@dayline/core';

/**
 * Lists the shortest service of each staff member: when it does not fit, a longer one rarely does.
 * That does not hold for a timetable, so classes are listed only in a shop that has nothing else.
 */
export function listShortestServices(
  services: PublicService[],
): PublicService[] {
  const gridServices = services.filter(
    ({ startTimes }) => startTimes.length === 0,
  );
  if (gridServices.length === 0) return services;

  const serviceByStaffId = new Map<string, PublicService>();
  for (const service of gridServices) {
    for (const staffId of service.staffIds) {
      const shortestMin =
        serviceByStaffId.get(staffId)?.durationMin ?? Infinity;
      if (service.durationMin < shortestMin)
        serviceByStaffId.set(staffId, service);
    }
  }
  return [...new Set(serviceByStaffId.values())];
}
