import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import type { ColumnLayout } from '../layout/timeline-layout';
import { useStyles } from './staff-header-styles';

interface StaffHeaderProps {
  columns: ColumnLayout[];
  /** The columns' scroll offset, which the names follow on the UI thread. */
  scrollX: SharedValue<number>;
  cornerButton: ReactNode;
}

export function StaffHeader({
  columns,
  scrollX,
  cornerButton,
}: StaffHeaderProps): ReactNode {
  const styles = useStyles();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -scrollX.get() }],
  }));
  return (
    <View style={styles.header}>
      <View style={styles.corner}>{cornerButton}</View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.cells, scrollStyle]}>
          {columns.map(({ member, width }) => (
            <View key={member.id} style={[styles.cell, { width }]}>
              <Avatar
                name={member.displayName}
                photoId={member.photoId}
                size={28}
              />
              <Text
                variant="label"
                role="heading"
                numberOfLines={1}
                isDense
                style={styles.name}
              >
                {member.displayName}
              </Text>
            </View>
          ))}
        </Animated.View>
      </View>
    </View>
  );
}
