import type { Invite } from '@dayline/core';
import type { ReactNode } from 'react';
import { ROW_ICON_SIZE } from '@/app/staff-editor/work-rows';
import { IconCircle } from '@/components/display/icon-circle';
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
      leading={<IconCircle icon="mail" tone="warning" size={ROW_ICON_SIZE} />}
      onPress={() => openSheet(<InviteCodeSheet invite={invite} />)}
    />
  );
}
