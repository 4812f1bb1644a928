import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useColors, type Tone } from '@/theme';
import { useStyles } from './badge-styles';
import { Text } from './text';

interface BadgeProps {
  label: string;
  tone: Tone;
  hasDot?: boolean;
}

export function Badge({ label, tone, hasDot }: BadgeProps): ReactNode {
  const styles = useStyles();
  const { foreground, background } = useColors().tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: background }]}>
      {hasDot && <View style={[styles.dot, { backgroundColor: foreground }]} />}
      <Text variant="caption" weight="medium" color={foreground} isDense>
        {label}
      </Text>
    </View>
  );
}
