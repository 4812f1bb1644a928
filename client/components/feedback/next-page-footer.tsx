import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { useColors } from '@/theme';
import { Button } from '../controls/button';
import { Text } from '../display/text';
import { useStyles } from './next-page-footer-styles';

interface NextPageFooterProps {
  /** Completes "Couldn't load more …", as in "reviews". */
  subject: string;
  hasFailed: boolean;
  onRetry: () => void;
}

export function NextPageFooter({
  subject,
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
          Couldn't load more {subject}.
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
        accessible
        accessibilityLabel={`Loading more ${subject}`}
        color={colors.primary}
      />
    </View>
  );
}
