import { formatCount, type MembershipSummary } from '@dayline/core';
import type { ReactNode } from 'react';
import { Avatar } from '@/components/display/avatar';
import { Badge } from '@/components/display/badge';
import { Icon } from '@/components/display/icon';
import { IconCircle } from '@/components/display/icon-circle';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton } from '@/components/feedback/skeleton';
import { SkeletonRows } from '@/components/feedback/skeleton-rows';
import { RowGroup } from '@/components/layout/card';
import { StackHeader } from '@/components/layout/header';
import { Row } from '@/components/layout/row';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll-content';
import { useMemberships } from '@/hooks/data/account';
import { useSession } from '@/hooks/use-session';
import type { ScreenProps } from '@/navigation/types';
import { LABEL_BY_ROLE } from '@/services/role-labels';
import { useColors } from '@/theme';
import { AccountRow } from './account-row';

const AVATAR_SIZE = 44;

export function ShopPickerScreen({
  navigation,
}: ScreenProps<'ShopPicker'>): ReactNode {
  const { shopId: currentShopId, selectShop } = useSession();
  const membershipsQuery = useMemberships();

  function openShop(shopId: string): void {
    if (shopId === currentShopId) {
      navigation.goBack();
    } else {
      selectShop(shopId);
    }
  }

  return (
    <Screen
      header={
        <StackHeader
          title="Your shops"
          leading={currentShopId ? 'back' : 'none'}
        />
      }
      footer={<AccountRow />}
      query={membershipsQuery}
    >
      <QueryView
        query={membershipsQuery}
        subject="your shops"
        skeleton={
          <Skeleton>
            <SkeletonRows rowCount={2} circleSize={AVATAR_SIZE} />
          </Skeleton>
        }
      >
        {(memberships) => (
          <ScrollContent onRefresh={membershipsQuery.refetch}>
            <RowGroup>
              {memberships.map((membership) => (
                <MembershipRow
                  key={membership.id}
                  membership={membership}
                  isCurrent={membership.shopId === currentShopId}
                  onPress={() => openShop(membership.shopId)}
                />
              ))}
            </RowGroup>
            <RowGroup>
              <Row
                title="Create shop"
                leading={<IconCircle icon="plus" size={AVATAR_SIZE} />}
                requiresNetwork
                onPress={() => navigation.navigate('CreateShop')}
              />
              <Row
                title="Enter invite code"
                leading={
                  <IconCircle icon="key" tone="blue" size={AVATAR_SIZE} />
                }
                requiresNetwork
                onPress={() => navigation.navigate('JoinShop')}
              />
            </RowGroup>
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

interface MembershipRowProps {
  membership: MembershipSummary;
  isCurrent: boolean;
  onPress: () => void;
}

function MembershipRow({
  membership,
  isCurrent,
  onPress,
}: MembershipRowProps): ReactNode {
  const colors = useColors();
  const { shopName, shopStatus, role, pendingCount, unreadConversationCount } =
    membership;
  const details = [
    LABEL_BY_ROLE[role],
    shopStatus === 'draft' && 'Draft',
    shopStatus === 'suspended' && 'Suspended',
    unreadConversationCount > 0 && `${unreadConversationCount}\u00a0unread`,
  ];
  return (
    <Row
      title={shopName}
      subtitle={details.filter(Boolean).join(' · ')}
      leading={<Avatar name={shopName} size={AVATAR_SIZE} />}
      trailing={
        <>
          {pendingCount > 0 && (
            <Badge
              tone="warning"
              label={formatCount(pendingCount, 'request')}
            />
          )}
          {isCurrent ? (
            <Icon name="check" color={colors.primary} />
          ) : (
            <Icon name="chevron-right" />
          )}
        </>
      }
      onPress={onPress}
    />
  );
}
