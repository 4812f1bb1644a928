import { canManageRole, isLastOwner } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { useTeamMembers } from '@/hooks/data/team';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useSheet } from '@/hooks/use-sheet';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import { LeaveShopSheet } from '../leave-shop-sheet';
import { ChangeRoleSheet } from './change-role-sheet';
import type { MemberProps } from './member-props';
import { RemoveMemberSheet } from './remove-member-sheet';

export function MemberRows({ member, name }: MemberProps): ReactNode {
  const { membership } = useCurrentShop();
  const { openSheet, closeSheet } = useSheet();
  const { data: members = [] } = useTeamMembers();
  const isUser = member.id === membership.id;
  const canManage = canManageRole(membership, member.role);
  const canChangeRole = canManage && !isLastOwner(members, member.id);
  const roleNote = canManage
    ? 'To change it, add another owner first.'
    : 'Only an owner can change it.';

  function openRoleSheet(): void {
    openSheet(<ChangeRoleSheet member={member} name={name} />);
  }

  function openRemovalSheet(): void {
    openSheet(
      isUser ? (
        <LeaveShopSheet />
      ) : (
        <RemoveMemberSheet member={member} name={name} onDone={closeSheet} />
      ),
    );
  }

  return (
    <RowGroup>
      <Row
        title="Account"
        subtitle={member.email}
        leading={<RowIcon icon="mail" tone="blue" />}
      />
      <Row
        title="Role"
        subtitle={canChangeRole ? undefined : roleNote}
        value={LABEL_BY_ROLE[member.role]}
        leading={<RowIcon icon="shield" tone="violet" />}
        requiresNetwork
        onPress={canChangeRole ? openRoleSheet : undefined}
      />
      {canManage && (
        <Row
          title={isUser ? 'Leave shop' : 'Remove from shop'}
          leading={<RowIcon icon="user-minus" tone="danger" />}
          requiresNetwork
          onPress={openRemovalSheet}
        />
      )}
    </RowGroup>
  );
}
