import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from './chip-group-styles';

interface ChipGroupProps {
  /** For screen readers. */
  label: string;
  children: ReactNode;
}

/** Lays out radio chips in as many lines as they need. */
export function ChipGroup({ label, children }: ChipGroupProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}
