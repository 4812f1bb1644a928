import type { Invite } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { Row } from '@/components/layout/row';
import { useFormatter } from '@/hooks/use-formatter';
import { useSheet } from '@/hooks/use-sheet';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import { InviteCodeSheet } from './invite-code-sheet';
import { formatExpiry } from './invite-text';
import { useInviteTitle } from './use-invite-title';

export function InviteRow({ invite }: { invite: Invite }): ReactNode {
  const { openSheet } = useSheet();
  const title = useInviteTitle(invite);
  const expiry = formatExpiry(invite, useFormatter());
  return (
    <Row
      title={title}
      subtitle={`${LABEL_BY_ROLE[invite.role]} · Until ${expiry}`}
      leading={<RowIcon icon="mail" tone="warning" />}
      onPress={() => openSheet(<InviteCodeSheet invite={invite} />)}
    />
  );
}
