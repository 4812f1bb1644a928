import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './warning-line-styles';

export function WarningLine({ message }: { message: string }): ReactNode {
  const styles = useStyles();
  const color = useColors().tones.warning.foreground;
  return (
    <View style={styles.line}>
      <Icon name="alert-triangle" size={14} color={color} />
      <Text
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={4}
        style={styles.text}
      >
        {message}
      </Text>
    </View>
  );
}
