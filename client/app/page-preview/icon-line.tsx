import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '@/components/display/icon';
import { Text } from '@/components/display/text';
import { useStyles } from './icon-line-styles';

interface IconLineProps {
  icon: IconName;
  children: ReactNode;
}

export function IconLine({ icon, children }: IconLineProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.line}>
      <Icon name={icon} size={16} />
      <Text variant="detail" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}
