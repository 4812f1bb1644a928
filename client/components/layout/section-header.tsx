import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../display/text';
import { useStyles } from './section-header-styles';

interface SectionHeaderProps {
  title: string;
  /** A count or a text button. */
  trailing?: ReactNode;
}

export function SectionHeader({
  title,
  trailing,
}: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text variant="row" role="heading" style={styles.title}>
        {title}
      </Text>
      {trailing}
    </View>
  );
}
