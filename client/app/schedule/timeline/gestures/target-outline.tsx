import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Frame } from '../../layout/timeline-layout';
import { useStyles } from './target-outline-styles';

/** Marks the snapped time of a tap or a drag. */
export function TargetOutline({ frame }: { frame: Frame }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.frame, frame]}>
      <View style={styles.outline} />
    </View>
  );
}
