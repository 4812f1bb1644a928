import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './chip-group-styles';

interface ChipGroupProps {
  /** For screen readers. */
  label: string;
  /** `group` for checkbox chips. */
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}

/** Lays out chips in as many lines as they need. */
export function ChipGroup({
  label,
  role = 'radiogroup',
  children,
}: ChipGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View role={role} aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}
