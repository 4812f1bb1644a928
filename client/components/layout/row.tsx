import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/use-is-online';
import { Touchable } from '../controls/touchable';
import { Icon } from '../display/icon';
import { Text } from '../display/text';
import { useStyles } from './row-styles';

interface RowProps {
  title: string;
  subtitle?: string;
  /** Short text at the end of the row, such as a count. */
  value?: string;
  leading?: ReactNode;
  /** Replaces the chevron of a row that can be pressed. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Disables the row while the phone is offline. Set it on whatever edits. */
  requiresNetwork?: boolean;
}

export function Row({
  title,
  subtitle,
  value,
  leading,
  trailing,
  onPress,
  requiresNetwork = false,
}: RowProps): ReactNode {
  const styles = useStyles();
  const isOnline = useIsOnline();
  const isDisabled = requiresNetwork && !isOnline;
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <View style={styles.titleLine}>
          <Text weight="medium" numberOfLines={3} style={styles.title}>
            {title}
          </Text>
          {Boolean(value) && <Text variant="detail">{value}</Text>}
        </View>
        {Boolean(subtitle) && (
          <Text variant="detail" numberOfLines={4}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.row, isDisabled && styles.disabled]}
    >
      {content}
    </Touchable>
  );
}
