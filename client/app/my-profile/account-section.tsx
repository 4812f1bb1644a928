import type { StaffMember, User } from '@dayline/core';
import type { ReactNode } from 'react';
import { RowIcon } from '@/components/display/icon-circle';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Section } from '@/components/layout/section';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { SignOutSheet } from '../auth/sign-out-sheet';
import { LeaveShopSheet } from '../team/leave-shop-sheet';
import { DeleteAccountSheet } from './delete-account-sheet';
import { NameSheet } from './name-sheet';

interface AccountSectionProps {
  /** Undefined until it has loaded. */
  user: User | undefined;
  staffMember: StaffMember | null;
  hasOpenShop: boolean;
}

export function AccountSection({
  user,
  staffMember,
  hasOpenShop,
}: AccountSectionProps): ReactNode {
  const navigation = useStackNavigation();
  const { openSheet } = useSheet();
  return (
    <>
      <Section title="Account">
        <RowGroup>
          {user && (
            <Row
              title="Account name"
              value={user.displayName || 'Add'}
              leading={<RowIcon icon="user" tone="violet" />}
              requiresNetwork
              onPress={() =>
                openSheet(<NameSheet user={user} staffMember={staffMember} />)
              }
            />
          )}
          {hasOpenShop && (
            <Row
              title="Switch shop"
              leading={<RowIcon icon="repeat" tone="indigo" />}
              onPress={() => navigation.navigate('ShopPicker')}
            />
          )}
          <Row
            title="Sign out"
            leading={<RowIcon icon="log-out" tone="neutral" />}
            onPress={() => openSheet(<SignOutSheet />)}
          />
        </RowGroup>
      </Section>
      <RowGroup>
        {hasOpenShop && (
          <Row
            title="Leave shop"
            leading={<RowIcon icon="user-minus" tone="danger" />}
            requiresNetwork
            onPress={() => openSheet(<LeaveShopSheet />)}
          />
        )}
        <Row
          title="Delete account"
          leading={<RowIcon icon="trash-2" tone="danger" />}
          requiresNetwork
          onPress={() => openSheet(<DeleteAccountSheet />)}
        />
      </RowGroup>
    </>
  );
}
