import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { ButtonPair } from '@/components/controls/button-pair';
import { IconCircle } from '@/components/display/icon-circle';
import { Text } from '@/components/display/text';
import { Card } from '@/components/layout/card';
import { useDeclinePushOffer, usePushStatus } from '@/hooks/data/push';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useShowToast } from '@/hooks/use-show-toast';
import { useStyles } from './push-offer-styles';
import { usePushSwitch } from './use-push-switch';

/** Offers push once customers can book the shop, until the user answers. */
export function PushOffer({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  const showToast = useShowToast();
  const { shop } = useCurrentShop();
  const status = usePushStatus();
  const { save: declineOffer } = useDeclinePushOffer();
  const { changePush, isSaving } = usePushSwitch(() =>
    showToast({ kind: 'success', message: 'Push notifications are on' }),
  );

  if (status !== 'undecided' || shop.status !== 'published') return null;
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.summary}>
        <IconCircle icon="bell" />
        <View style={styles.texts}>
          <Text variant="row">Never miss a customer</Text>
          <Text variant="detail">
            Get a notification when someone books, cancels or writes to you.
          </Text>
        </View>
      </View>
      <ButtonPair
        size="small"
        leading={{
          variant: 'outline',
          label: 'No thanks',
          requiresNetwork: false,
          isDisabled: isSaving,
          onPress: () => declineOffer(),
        }}
        trailing={{
          variant: 'tinted',
          label: 'Turn on',
          accessibilityLabel: 'Turn on push notifications',
          isLoading: isSaving,
          onPress: () => changePush(true),
        }}
      />
    </Card>
  );
}
