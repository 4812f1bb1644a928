import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useColors } from '@/theme';
import { useStyles } from './progress-bar-styles';

interface ProgressBarProps {
  /** From 0 to 1. */
  fraction: number;
  /** A theme colour. By default `accent`. */
  color?: string;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the text beside it carries the value. */
export function ProgressBar({
  fraction,
  color,
  style,
}: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const { accent } = useColors();
  return (
    <View style={[styles.track, style]}>
      <View
        style={[
          styles.bar,
          { width: `${100 * fraction}%`, backgroundColor: color ?? accent },
        ]}
      />
    </View>
  );
}
