import type { Invite, StaffMember, TeamMember } from '@dayline/core';
import { useOpenInvites } from '@/hooks/data/invites';
import { combineQueries, type Loadable } from '@/hooks/data/loadable';
import { useStaff } from '@/hooks/data/staff';
import { useTeamMembers } from '@/hooks/data/team';

export interface Team {
  staff: StaffMember[];
  members: TeamMember[];
  invites: Invite[];
}

/** Someone with a staff member, a membership or both. */
export interface Person {
  id: string;
  name: string;
  staffMember?: StaffMember;
  member?: TeamMember;
  invite?: Invite;
}

/** For an owner or a manager only. */
export function useTeam(): Loadable<Team> {
  return combineQueries({
    staff: useStaff(),
    members: useTeamMembers(),
    invites: useOpenInvites(),
  });
}

export function toPerson(
  staffMember: StaffMember,
  { members, invites }: Team,
): Person {
  const { id, displayName } = staffMember;
  return {
    id,
    name: displayName,
    staffMember,
    member: members.find(({ staffId }) => staffId === id),
    invite: invites.find(({ staffId }) => staffId === id),
  };
}

/** Lists the staff in their order, and then the members who have no staff member. */
export function listPeople(team: Team): Person[] {
  return [
    ...team.staff.map((staffMember) => toPerson(staffMember, team)),
    ...team.members
      .filter(({ staffId }) => staffId === null)
      .map((member) => ({
        id: member.id,
        name: member.displayName || member.email,
        member,
      })),
  ];
}
