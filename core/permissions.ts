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
