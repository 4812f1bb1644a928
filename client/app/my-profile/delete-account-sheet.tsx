import type { MembershipSummary } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Avatar } from '@/components/display/avatar';
import type { IconName } from '@/components/display/icon';
import { RowIcon } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { RowGroup } from '@/components/layout/card';
import { Row } from '@/components/layout/row';
import { ConfirmSheet } from '@/components/sheets/confirm-sheet';
import { LoadingSheet } from '@/components/sheets/loading-sheet';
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

const TITLE = 'Delete your account?';

const CONSEQUENCES: { icon: IconName; text: string }[] = [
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
  const query = useLastOwnerMemberships();
  if (!query.data)
    return <LoadingSheet title={TITLE} query={query} subject="your shops" />;
  if (query.data.length === 0) return <ConfirmDeleteSheet />;
  return <BlockedDeleteSheet memberships={query.data} />;
}

function ConfirmDeleteSheet(): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { save, isSaving } = useDeleteAccount();
  return (
    <ConfirmSheet
      title={TITLE}
      message="This can't be undone."
      action={{
        label: 'Delete account',
        isLoading: isSaving,
        requiresNetwork: true,
        onPress: () =>
          save(undefined, { failureMessage: "Couldn't delete your account." }),
      }}
      cancelLabel="Keep account"
    >
      {CONSEQUENCES.map(({ icon, text }) => (
        <View key={icon} style={styles.consequence}>
          <RowIcon icon={icon} tone="danger" />
          <Text
            variant="detail"
            color={colors.body}
            style={styles.consequenceText}
          >
            {text}
          </Text>
        </View>
      ))}
    </ConfirmSheet>
  );
}

function BlockedDeleteSheet({
  memberships,
}: {
  memberships: MembershipSummary[];
}): ReactNode {
  const colors = useColors();
  const navigation = useStackNavigation();
  const { closeSheet } = useSheet();
  const { shopId: openShopId, selectShop } = useSession();

  function openShop(shopId: string): void {
    if (shopId === openShopId) {
      navigation.navigate('ManageShop');
    } else {
      selectShop(shopId);
    }
  }

  return (
    <Sheet
      title="You're the only owner"
      footer={
        <Button variant="outline" label="Keep account" onPress={closeSheet} />
      }
    >
      <Text color={colors.body}>
        Before you delete your account, transfer or delete{' '}
        {memberships.length === 1 ? 'this shop' : 'these shops'} in Manage shop.
      </Text>
      <RowGroup isOutlined>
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
    </Sheet>
  );
}
