import type { ReactNode } from 'react';
import { Text } from '@/components/display/text';
import { EmptyState } from '@/components/feedback/empty-state';
import { QueryView } from '@/components/feedback/query-view';
import { InlineSkeleton } from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { Sheet } from '@/components/sheets/sheet';
import { useTransferOwnership } from '@/hooks/data/team';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { useShowToast } from '@/hooks/use-show-toast';
import { useColors } from '@/theme';
import { InviteSheet } from '../team/invites/invite-sheet';
import type { MemberProps } from '../team/members/member-props';
import { listPeople, useTeam, type Team } from '../team/people';
import { PersonRow } from '../team/person-row';

export function TransferSheet(): ReactNode {
  const query = useTeam();
  return (
    <Sheet title="Transfer ownership">
      <QueryView
        query={query}
        subject="your team"
        skeleton={<InlineSkeleton />}
      >
        {(team) => <RecipientList team={team} />}
      </QueryView>
    </Sheet>
  );
}

function RecipientList({ team }: { team: Team }): ReactNode {
  const colors = useColors();
  const { membership } = useCurrentShop();
  const { openSheet, closeSheet } = useSheet();
  const recipients = listPeople(team).flatMap(({ member, ...person }) =>
    member && member.id !== membership.id ? [{ ...person, member }] : [],
  );

  if (recipients.length === 0) {
    return (
      <EmptyState
        icon="users"
        tone="violet"
        title="Nobody else has joined yet"
        message="Invite the new owner first. Once they've joined, you can hand the shop over."
        action={{
          label: 'Invite',
          icon: 'send',
          requiresNetwork: true,
          onPress() {
            closeSheet();
            openSheet(<InviteSheet />);
          },
        }}
      />
    );
  }
  return (
    <>
      <Text color={colors.body}>
        Choose the new owner. You'll stay on as a manager.
      </Text>
      <RowGroup isOutlined>
        {recipients.map((person) => (
          <PersonRow
            key={person.id}
            person={person}
            hidesWarning
            onPress={() => {
              closeSheet();
              openSheet(
                <ConfirmTransferSheet
                  member={person.member}
                  name={person.name}
                />,
              );
            }}
          />
        ))}
      </RowGroup>
    </>
  );
}

function ConfirmTransferSheet({ member, name }: MemberProps): ReactNode {
  const { shop } = useCurrentShop();
  const { closeSheet } = useSheet();
  const showToast = useShowToast();
  const { save, isSaving } = useTransferOwnership();

  function transferOwnership(): void {
    save(member, {
      onSuccess() {
        closeSheet();
        showToast({ kind: 'success', message: `${name} now owns the shop` });
      },
      failureMessage: "Couldn't transfer the shop.",
    });
  }

  return (
    <ConfirmSheet
      title="Transfer this shop?"
      message={`${name} (${member.email}) will own ${shop.name}, and you'll become a manager. Only an owner can undo this.`}
      action={{
        label: 'Transfer shop',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: transferOwnership,
      }}
      cancelLabel="Stay the owner"
    />
  );
}
