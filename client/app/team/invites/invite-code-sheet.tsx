import type { Invite } from '@dayline/core';
import type { ReactNode } from 'react';
import { ButtonPair } from '@/components/controls/button-pair';
import { Button } from '@/components/controls/button';
import { CodeBox } from '@/components/display/code-box';
import { Text } from '@/components/display/text';
import { Sheet } from '@/components/sheets/sheet';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useFormatter } from '@/hooks/use-formatter';
import { useSharing } from '@/hooks/device/use-sharing';
import { useSheet } from '@/hooks/use-sheet';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import {
  createInviteMessage,
  formatExpiry,
  formatInviteCode,
} from './invite-text';
import { RevokeInviteSheet } from './revoke-invite-sheet';
import { useInviteTitle } from './use-invite-title';

export function InviteCodeSheet({ invite }: { invite: Invite }): ReactNode {
  const formatter = useFormatter();
  const title = useInviteTitle(invite);
  return (
    <Sheet title={title} footer={<InviteActions invite={invite} />}>
      <CodeBox
        tone="primary"
        title={`Joins as ${LABEL_BY_ROLE[invite.role]}`}
        code={formatInviteCode(invite.code)}
        detail={`Works once, until ${formatExpiry(invite, formatter)}`}
      />
      <Text variant="detail" align="center">
        They sign in to Dayline with their own email, then tap “Enter invite
        code”.
        {invite.staffId === null &&
          ' Once they join, choose their services in Staff.'}
      </Text>
    </Sheet>
  );
}

function InviteActions({ invite }: { invite: Invite }): ReactNode {
  const { shop } = useCurrentShop();
  const formatter = useFormatter();
  const { shareText, copyText } = useSharing();
  const { openSheet, closeSheet } = useSheet();
  return (
    <>
      <Button
        icon="share"
        label="Share invite"
        onPress={() =>
          shareText(createInviteMessage(invite, shop.name, formatter))
        }
      />
      <ButtonPair
        size="large"
        leading={{
          variant: 'outline',
          icon: 'copy',
          label: 'Copy code',
          requiresNetwork: false,
          onPress: () => copyText(invite.code, 'Code'),
        }}
        trailing={{
          variant: 'dangerTinted',
          label: 'Revoke',
          onPress: () =>
            openSheet(
              <RevokeInviteSheet invite={invite} onDone={closeSheet} />,
            ),
        }}
      />
    </>
  );
}
