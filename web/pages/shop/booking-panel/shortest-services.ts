import type { PublicService } from '@dayline/core';

/** Lists the shortest service of each staff member: when it does not fit, a longer one rarely does. */
export function listShortestServices(
  services: PublicService[],
): PublicService[] {
  const serviceByStaffId = new Map<string, PublicService>();
  for (const service of services) {
    for (const staffId of service.staffIds) {
      const shortestMin =
        serviceByStaffId.get(staffId)?.durationMin ?? Infinity;
      if (service.durationMin < shortestMin)
        serviceByStaffId.set(staffId, service);
    }
  }
  return [...new Set(serviceByStaffId.values())];
}
