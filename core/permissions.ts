import type { Role } from './schemas/account';

/** What the rules need to know of a person's membership of one shop. */
export interface Member {
  role: Role;
  staffId: string | null;
}

const RANK_BY_ROLE: Record<Role, number> = { staff: 0, manager: 1, owner: 2 };

/** Each role may do everything that the roles below it may. */
export function hasMinimumRole(member: Member, minimumRole: Role): boolean {
  return RANK_BY_ROLE[member.role] >= RANK_BY_ROLE[minimumRole];
}

/** Tells whether `member` may see and change the bookings, profile and photos of `staffId`. */
export function canActForStaff(member: Member, staffId: string): boolean {
  return hasMinimumRole(member, 'manager') || member.staffId === staffId;
}

/** Tells whether `member` may grant `role`, and change or remove someone who has it. */
export function canManageRole(member: Member, role: Role): boolean {
  return hasMinimumRole(member, role === 'owner' ? 'owner' : 'manager');
}

/** Tells whether the shop with `memberships` would have no owner without `membershipId`. */
export function isLastOwner(
  memberships: { id: string; role: Role }[],
  membershipId: string,
): boolean {
  return !memberships.some(
    ({ id, role }) => role === 'owner' && id !== membershipId,
  );
}
