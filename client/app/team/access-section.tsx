import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { QueryView } from '@/components/feedback/query-view';
import { InlineSkeleton } from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { useSheet } from '@/hooks/use-sheet';
import { InviteRow } from './invites/invite-row';
import { InviteSheet } from './invites/invite-sheet';
import { MemberRows } from './members/member-rows';
import { toPerson, useTeam, type Person } from './people';

interface AccessSectionProps {
  staffMember: StaffMember;
  hasUnsavedEdits: boolean;
}

/** The role and account of `staffMember`, for an owner or a manager. Each action saves at once. */
export function AccessSection({
  staffMember,
  hasUnsavedEdits,
}: AccessSectionProps): ReactNode {
  const query = useTeam();
  return (
    <Section title="Access">
      <QueryView
        query={query}
        subject="the account details"
        skeleton={<InlineSkeleton />}
      >
        {(team) => {
          const person = toPerson(staffMember, team);
          return person.member ? (
            <MemberRows
              member={person.member}
              name={person.name}
              hasUnsavedEdits={hasUnsavedEdits}
            />
          ) : (
            <NoAccountRows person={person} />
          );
        }}
      </QueryView>
    </Section>
  );
}

function NoAccountRows({ person }: { person: Person }): ReactNode {
  const { openSheet } = useSheet();
  const { staffMember, invite } = person;
  return (
    <RowGroup>
      {invite ? (
        <InviteRow invite={invite} />
      ) : (
        <Row
          title="Invite to Dayline"
          subtitle="They have no account in this shop."
          leading={<RowIcon icon="send" />}
          requiresNetwork
          onPress={() => openSheet(<InviteSheet staffMember={staffMember} />)}
        />
      )}
    </RowGroup>
  );
}
