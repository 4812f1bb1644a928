import type { StaffMember } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { RowIcon } from '@/components/display/icon-circle';
import { QueryView } from '@/components/feedback/query-view';
import { InlineSkeleton } from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { SectionHeader } from '@/components/layout/section-header';
import { useSheet } from '@/hooks/use-sheet';
import { InviteRow } from './invites/invite-row';
import { InviteSheet } from './invites/invite-sheet';
import { MemberRows } from './members/member-rows';
import { toPerson, useTeam, type Person } from './people';

/** The role and account of `staffMember`, for an owner or a manager. Each action saves at once. */
export function AccessSection({
  staffMember,
}: {
  staffMember: StaffMember;
}): ReactNode {
  const query = useTeam();
  return (
    <View>
      <SectionHeader title="Access" />
      <QueryView
        query={query}
        subject="the account details"
        skeleton={<InlineSkeleton />}
      >
        {(team) => <AccessRows person={toPerson(staffMember, team)} />}
      </QueryView>
    </View>
  );
}

function AccessRows({ person }: { person: Person }): ReactNode {
  const { openSheet } = useSheet();
  const { name, staffMember, member, invite } = person;
  if (member) return <MemberRows member={member} name={name} />;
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
