import type { MembershipSummary } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { QueryView } from '@/components/feedback/query-view';
import { Skeleton, SkeletonBlock } from '@/components/feedback/skeleton';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { Sheet } from '@/components/sheets/sheet';
import {
  useDeleteAccount,
  useLastOwnerMemberships,
} from '@/hooks/data/account';
import { useSession } from '@/hooks/use-session';
import { useSheet } from '@/hooks/use-sheet';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { useColors } from '@/theme';
import { useStyles } from './delete-account-sheet-styles';

const CONSEQUENCES: { icon: IconName; text: string }[] = [
  { icon: 'trash-2', text: "Your account is deleted. This can't be undone." },
  {
    icon: 'users',
    text: 'You leave every shop you work in. Each keeps your staff profile and its bookings.',
  },
  {
    icon: 'calendar',
    text: 'Your upcoming bookings as a customer are cancelled.',
  },
];

export function DeleteAccountSheet(): ReactNode {
  const styles = useStyles();
  const { closeSheet } = useSheet();
  const query = useLastOwnerMemberships();
  const { save, isSaving } = useDeleteAccount();

  function deleteAccount(): void {
    save(undefined, { failureMessage: "Couldn't delete your account." });
  }

  return (
    <Sheet
      title="Delete your account?"
      footer={
        <>
          {query.data?.length === 0 && (
            <Button
              variant="danger"
              label="Delete account"
              isLoading={isSaving}
              requiresNetwork
              onPress={deleteAccount}
            />
          )}
          <Button variant="outline" label="Keep account" onPress={closeSheet} />
        </>
      }
    >
      <QueryView
        query={query}
        subject="your shops"
        skeleton={
          <Skeleton style={styles.skeleton}>
            {CONSEQUENCES.map(({ icon }) => (
              <SkeletonBlock key={icon} height={40} />
            ))}
          </Skeleton>
        }
      >
        {(memberships) =>
          memberships.length === 0 ? (
            <ConsequenceList />
          ) : (
            <BlockingShopList memberships={memberships} />
          )
        }
      </QueryView>
    </Sheet>
  );
}

function ConsequenceList(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return CONSEQUENCES.map(({ icon, text }) => (
    <View key={icon} style={styles.consequence}>
      <Icon name={icon} />
      <Text color={colors.body} style={styles.consequenceText}>
        {text}
      </Text>
    </View>
  ));
}

function BlockingShopList({
  memberships,
}: {
  memberships: MembershipSummary[];
}): ReactNode {
  const colors = useColors();
  const navigation = useStackNavigation();
  const { shopId: openShopId, selectShop } = useSession();

  function openShop(shopId: string): void {
    if (shopId === openShopId) {
      navigation.navigate('ManageShop');
    } else {
      selectShop(shopId);
    }
  }

  return (
    <>
      <Text color={colors.body}>
        You're the only owner of{' '}
        {memberships.length === 1 ? 'this shop' : 'these shops'}. First transfer
        ownership or delete the shop, under Manage shop on its Shop tab.
      </Text>
      <RowGroup>
        {memberships.map(({ shopId, shopName }) => (
          <Row
            key={shopId}
            title={shopName}
            subtitle={
              shopId === openShopId ? 'Manage shop' : 'Switch to this shop'
            }
            leading={<Avatar name={shopName} />}
            onPress={() => openShop(shopId)}
          />
        ))}
      </RowGroup>
    </>
  );
}
