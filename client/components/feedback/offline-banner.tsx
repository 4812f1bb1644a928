import { toTimestamp } from '@dayline/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/use-formatter';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useStyles } from './offline-banner-styles';

export function OfflineBanner({
  dataUpdatedAt,
}: {
  dataUpdatedAt?: number;
}): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  if (isOnline) return null;

  const explanation = dataUpdatedAt
    ? `Showing data from ${formatter.formatTime(toTimestamp(dataUpdatedAt))}.`
    : 'Reconnect to continue.';
  return (
    <View accessible role="alert" style={styles.banner}>
      <Icon name="wifi-off" size={16} color={colors.onInverse} />
      <Text
        variant="detail"
        color={colors.onInverse}
        isDense
        style={styles.message}
      >
        <Text variant="label" color={colors.onInverse} isDense>
          You're offline.
        </Text>{' '}
        {explanation}
      </Text>
    </View>
  );
}
