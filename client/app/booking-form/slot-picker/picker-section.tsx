import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/display/text';
import { useColors } from '@/theme';
import { useStyles } from './picker-section-styles';

interface PickerSectionProps {
  title: string;
  children: ReactNode;
}

export function PickerSection({
  title,
  children,
}: PickerSectionProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.section}>
      <Text variant="label" role="heading" color={colors.body}>
        {title}
      </Text>
      {children}
    </View>
  );
}
