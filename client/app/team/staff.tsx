import type { ReactNode } from 'react';
import { ButtonPair } from '@/components/controls/button-pair';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton } from '@/components/feedback/skeleton';
import { SkeletonRows } from '@/components/feedback/skeleton-rows';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { Section } from '@/components/layout/section';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import type { ScreenProps } from '@/navigation/types';
import { InviteRow } from './invites/invite-row';
import { InviteSheet } from './invites/invite-sheet';
import { MemberSheet } from './members/member-sheet';
import { listPeople, useTeam, type Person, type Team } from './people';
import { AVATAR_SIZE, PersonRow } from './person-row';

export function StaffScreen({ navigation }: ScreenProps<'Staff'>): ReactNode {
  const { openSheet } = useSheet();
  const query = useTeam();
  return (
    <Screen
      header={<StackHeader title="Staff" />}
      footer={
        <ButtonPair
          size="large"
          leading={{
            variant: 'outline',
            icon: 'plus',
            label: 'Add a person',
            onPress: () => navigation.navigate('StaffEditor', {}),
          }}
          trailing={{
            icon: 'send',
            label: 'Invite',
            onPress: () => openSheet(<InviteSheet />),
          }}
        />
      }
      query={query}
    >
      <QueryView
        query={query}
        subject="your staff"
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={4} circleSize={AVATAR_SIZE} />
          </Skeleton>
        }
      >
        {(team) => (
          <ScrollContent onRefresh={query.refetch}>
            <TeamLists team={team} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

function TeamLists({ team }: { team: Team }): ReactNode {
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  const people = listPeople(team);
  const hasInvites = team.invites.length > 0;

  function openPerson({ name, staffMember, member }: Person): void {
    if (staffMember) {
      navigation.navigate('StaffEditor', { staffId: staffMember.id });
    } else if (member) {
      openSheet(<MemberSheet member={member} name={name} />);
    }
  }

  return (
    <>
      <RowGroup>
        {people.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            onPress={() => openPerson(person)}
          />
        ))}
      </RowGroup>
      {hasInvites && (
        <Section title="Open invites">
          <RowGroup>
            {team.invites.map((invite) => (
              <InviteRow key={invite.id} invite={invite} />
            ))}
          </RowGroup>
        </Section>
      )}
      {!hasInvites && people.length === 1 && (
        <EmptyState
          icon="users"
          tone="violet"
          title="It's just you so far"
          message="Add a person to put them on the schedule, or invite them to run their own day in Dayline."
        />
      )}
    </>
  );
}
