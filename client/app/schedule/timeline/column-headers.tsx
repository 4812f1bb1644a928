import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import { Touchable } from '@/components/controls/touchable';
import { Avatar } from '@/components/display/avatar';
import { Text } from '@/components/display/text';
import { useFormatter } from '@/hooks/use-formatter';
import { useColors } from '@/theme';
import { getColumnTitle } from '../layout/columns';
import type { ColumnLayout } from '../layout/timeline-layout';
import type { ColumnKey, TimelineView } from '../layout/timeline-view';
import { useStyles } from './column-headers-styles';
import type { ScrollAxis } from './use-scroll-axis';

interface ColumnHeadersProps {
  kind: TimelineView['kind'];
  columns: ColumnLayout[];
  today: string;
  isLoading: boolean;
  /** The headers follow the columns' scroll and slide on the UI thread. */
  horizontal: ScrollAxis;
  slideX: SharedValue<number>;
  cornerButton: ReactNode;
  onPressColumn: (column: ColumnKey) => void;
}

export const ColumnHeaders = memo(function ColumnHeaders({
  kind,
  columns,
  today,
  isLoading,
  horizontal: { offset, maxOffset },
  slideX,
  cornerButton,
  onPressColumn,
}: ColumnHeadersProps): ReactNode {
  const styles = useStyles();
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: slideX.get() - Math.min(offset.get(), maxOffset) },
    ],
  }));
  // While another week loads, the dates are still those of the week before.
  const shownColumns = isLoading && kind === 'week' ? [] : columns;
  return (
    <View style={styles.header}>
      <View style={styles.corner}>{cornerButton}</View>
      <View style={styles.viewport}>
        <Animated.View style={[styles.cells, scrollStyle]}>
          {shownColumns.map((column) => {
            const { date, member } = column;
            const onPress = (): void =>
              onPressColumn({ date, staffId: member.id });
            return kind === 'day' ? (
              <StaffCell
                key={member.id}
                column={column}
                title={getColumnTitle(column, columns)}
                onPress={onPress}
              />
            ) : (
              <DateCell
                key={date}
                column={column}
                isToday={date === today}
                onPress={onPress}
              />
            );
          })}
        </Animated.View>
      </View>
    </View>
  );
});

interface CellProps {
  column: ColumnLayout;
  onPress: () => void;
}

function StaffCell({
  column: { member, width },
  title,
  onPress,
}: CellProps & { title: string }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={member.displayName}
      onPress={onPress}
      style={[styles.cell, { width }]}
    >
      <Avatar name={member.displayName} photoId={member.photoId} size={28} />
      <Text variant="label" numberOfLines={1} isDense style={styles.name}>
        {title}
      </Text>
    </Touchable>
  );
}

function DateCell({
  column: { date, width },
  isToday,
  onPress,
}: CellProps & { isToday: boolean }): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const formatter = useFormatter();
  return (
    <Touchable
      aria-label={formatter.formatDate(date, 'heading')}
      onPress={onPress}
      style={[styles.dateCell, { width }]}
    >
      <Text
        variant="caption"
        color={isToday ? colors.primary : colors.secondary}
        numberOfLines={1}
        isDense
        style={styles.weekday}
      >
        {formatter.formatDate(date, 'shortWeekday')}
      </Text>
      <View style={[styles.dayNumber, isToday && styles.todayNumber]}>
        <Text
          variant="label"
          color={isToday ? colors.onPrimary : colors.heading}
          align="center"
          isDense
        >
          {Number(date.slice(-2))}
        </Text>
      </View>
    </Touchable>
  );
}
