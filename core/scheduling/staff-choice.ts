/** Returns the members of `staff` who can take a new booking of `service`. */
export function listBookableStaff<
  Staff extends { id: string; active: boolean },
>(service: { active: boolean; staffIds: string[] }, staff: Staff[]): Staff[] {
  if (!service.active) return [];
  return staff.filter(
    (member) => member.active && service.staffIds.includes(member.id),
  );
}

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
