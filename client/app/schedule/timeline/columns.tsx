import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Now } from '@/hooks/use-now';
import { TOUCH_TARGET } from '@/theme';
import type { TimelineLayout } from '../layout/timeline-layout';
import { Column } from './column';
import { useStyles } from './column-styles';
import { DragOverlay } from './gestures/drag-overlay';
import { TargetOutline } from './gestures/target-outline';
import type { BookingDrag } from './gestures/use-booking-drag';
import type { FreeTimeTap } from './gestures/use-free-time-tap';

interface ColumnsProps {
  layout: TimelineLayout;
  now: Now;
  nowTop: number | null;
  scrollY: SharedValue<number>;
  freeTimeTap: FreeTimeTap;
  bookingDrag: BookingDrag;
}

/** All columns, and over them the marks of a tap or a drag. */
export function Columns({
  layout,
  now,
  nowTop,
  scrollY,
  freeTimeTap: { tappedTime, tapFreeTime },
  bookingDrag: { drag, position },
}: ColumnsProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.columns, { height: layout.height }]}>
      {layout.columns.map((column) => (
        <Column
          key={`${column.date} ${column.member.id}`}
          layout={column}
          nowMs={now.nowMs}
          nowTop={column.date === now.today ? nowTop : null}
          scrollY={scrollY}
          onTapFreeTime={tapFreeTime}
        />
      ))}
      {tappedTime && (
        <TargetOutline
          frame={{
            left: tappedTime.column.left,
            width: tappedTime.column.width,
            top: tappedTime.top,
            height: TOUCH_TARGET,
          }}
        />
      )}
      {drag && <DragOverlay layout={layout} drag={drag} {...position} />}
    </View>
  );
}
