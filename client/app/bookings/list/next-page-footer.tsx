import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/controls/button';
import { Text } from '@/components/display/text';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme';
import { useStyles } from './next-page-footer-styles';

interface NextPageFooterProps {
  hasFailed: boolean;
  onRetry: () => void;
}

export function NextPageFooter({
  hasFailed,
  onRetry,
}: NextPageFooterProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const isOnline = useIsOnline();

  if (!isOnline) {
    return (
      <View style={styles.footer}>
        <Text variant="detail" align="center">
          More will load as soon as you're back online.
        </Text>
      </View>
    );
  }
  if (hasFailed) {
    return (
      <View style={styles.footer}>
        <Text variant="detail" align="center">
          Couldn't load more bookings.
        </Text>
        <Button
          variant="tinted"
          size="small"
          label="Try again"
          onPress={onRetry}
        />
      </View>
    );
  }
  return (
    <View style={styles.footer}>
      <ActivityIndicator
        aria-label="Loading more bookings"
        color={colors.primary}
      />
    </View>
  );
}
