/**
 * Returns the chosen member of a service's `staff`, or null for Anyone. The only
 * member is always chosen, and an unknown `staffId` gives Anyone.
 */
export function resolveStaffMember<Member extends { id: string }>(
  staff: Member[],
  staffId: string | null,
): Member | null {
  return staff.find(({ id }) => staff.length === 1 || id === staffId) ?? null;
}
