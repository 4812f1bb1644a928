import type { TeamMember } from '@dayline/core';

export interface MemberProps {
  member: TeamMember;
  /** The name of the member's `Person`. */
  name: string;
}
