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

interface MemberRowsProps extends MemberProps {
  /** Whether the Staff editor around the rows has unsaved edits. */
  hasUnsavedEdits?: boolean;
  isOutlined?: boolean;
}

export function MemberRows({
  member,
  name,
  hasUnsavedEdits = false,
  isOutlined,
}: MemberRowsProps): ReactNode {
  const { membership } = useCurrentShop();
  const { openSheet, closeSheet } = useSheet();
  const { data: members = [] } = useTeamMembers();
  const isCurrentUser = member.id === membership.id;
  const canManage = canManageRole(membership, member.role);
  // Leaving or a lower role closes the editor without its discard guard.
  const unsavedNote =
    isCurrentUser && hasUnsavedEdits ? 'Save your changes first.' : undefined;
  const roleNote = describeRoleRestriction() ?? unsavedNote;

  function describeRoleRestriction(): string | null {
    if (!canManage) return 'Only an owner can change it.';
    return isLastOwner(members, member.id)
      ? 'To change it, add another owner first.'
      : null;
  }

  function openRoleSheet(): void {
    openSheet(<ChangeRoleSheet member={member} name={name} />);
  }

  function openRemovalSheet(): void {
    openSheet(
      isCurrentUser ? (
        <LeaveShopSheet />
      ) : (
        <RemoveMemberSheet member={member} name={name} onDone={closeSheet} />
      ),
    );
  }

  return (
    <RowGroup isOutlined={isOutlined}>
      <Row
        title="Account"
        subtitle={member.email}
        leading={<RowIcon icon="mail" tone="blue" />}
      />
      <Row
        title="Role"
        subtitle={roleNote}
        value={LABEL_BY_ROLE[member.role]}
        leading={<RowIcon icon="shield" tone="violet" />}
        requiresNetwork
        onPress={roleNote ? undefined : openRoleSheet}
      />
      {canManage && (
        <Row
          title={isCurrentUser ? 'Leave shop' : 'Remove from shop'}
          subtitle={unsavedNote}
          leading={<RowIcon icon="user-minus" tone="danger" />}
          requiresNetwork
          onPress={unsavedNote ? undefined : openRemovalSheet}
        />
      )}
    </RowGroup>
  );
}
