import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Touchable } from '../controls/touchable';
import { useStyles } from './wrapping-row-styles';

interface WrappingRowProps {
  leading: ReactNode;
  /** Sits beside `children`, or under them when they need the whole width. */
  accessory: ReactNode;
  trailing?: ReactNode;
  accessibilityLabel?: string;
  onPress: () => void;
  children: ReactNode;
}

export function WrappingRow({
  leading,
  accessory,
  trailing,
  accessibilityLabel,
  onPress,
  children,
}: WrappingRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
    >
      {leading}
      <View style={styles.content}>
        <View style={styles.texts}>{children}</View>
        {accessory}
      </View>
      {trailing}
    </Touchable>
  );
}
