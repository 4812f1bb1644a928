import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useCurrentShop } from '@/hooks/use-current-shop';
import { useRuntime } from '@/hooks/use-runtime';
import { getTimezoneName, isSameTimezone } from '@/services/timezones';
import { Icon } from './icon';
import { Text } from './text';
import { useStyles } from './timezone-note-styles';

/** Names the shop's timezone. Renders nothing when the phone is in it. */
export function TimezoneNote({
  style,
}: {
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const styles = useStyles();
  const { locale } = useRuntime();
  const { shop } = useCurrentShop();
  if (isSameTimezone(shop.timezone, locale.timezone)) return null;
  return (
    <View style={[styles.note, style]}>
      <Icon name="globe" size={14} />
      <Text variant="caption" style={styles.text}>
        Times are in {getTimezoneName(shop.timezone)}
      </Text>
    </View>
  );
}
