import { toTimestamp } from '@dayline/core';
import { useCallback, useMemo, useState } from 'react';
import type { PanGesture } from 'react-native-gesture-handler';
import {
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useMoveBooking } from '@/app/booking-form/move/use-move-booking';
import { useIsOnline } from '@/hooks/use-is-online';
import { playLiftHaptic, playSelectionHaptic } from '@/services/haptics';
import type { ScheduleEntry } from '../../entries';
import {
  findBookingBlock,
  type TimelineLayout,
} from '../../layout/timeline-layout';
import type { ScrollAxis } from '../use-scroll-axis';
import {
  createDragGeometry,
  isSameTarget,
  type DraggableBlock,
  type DropTarget,
} from './drag-geometry';
import { useDragGesture } from './use-drag-gesture';

const SETTLE = { duration: 180 };

export interface Drag {
  entry: ScheduleEntry;
  block: DraggableBlock;
  target: DropTarget;
  /** From the release until the move is saved or the block is back. */
  isDropped: boolean;
}

export interface BookingDrag {
  dragGesture: PanGesture;
  drag: Drag | null;
  /** The top left corner of the lifted block. */
  position: { left: SharedValue<number>; top: SharedValue<number> };
}

/** Lifts a booking on a long press. After the drop the block waits for the confirmation, and returns without one. */
export function useBookingDrag(
  layout: TimelineLayout,
  horizontal: ScrollAxis,
  vertical: ScrollAxis,
): BookingDrag {
  const isOnline = useIsOnline();
  const { moveBooking } = useMoveBooking();
  const [drag, setDrag] = useState<Drag | null>(null);
  const left = useSharedValue(0);
  const top = useSharedValue(0);
  const geometry = useMemo(
    () => createDragGeometry(layout, isOnline),
    [layout, isOnline],
  );

  function liftBlock(block: DraggableBlock): void {
    const entry = findBookingBlock(layout, block.bookingId)?.entry;
    if (!entry) return;
    playLiftHaptic();
    setDrag({ entry, block, target: block.origin, isDropped: false });
  }

  const showTarget = useCallback((target: DropTarget): void => {
    playSelectionHaptic();
    setDrag((current) => current && { ...current, target });
  }, []);

  function endDrag(): void {
    setDrag(null);
  }

  function markDropped(target: DropTarget): void {
    setDrag((current) => current && { ...current, target, isDropped: true });
  }

  function returnBlock({ frame, origin }: DraggableBlock): void {
    markDropped(origin);
    left.set(withTiming(frame.left, SETTLE));
    top.set(withTiming(frame.top, SETTLE, () => scheduleOnRN(endDrag)));
  }

  async function dropBlock(
    block: DraggableBlock,
    target: DropTarget,
  ): Promise<void> {
    // A live update may have removed the booking or the column during the drag.
    const entry = findBookingBlock(layout, block.bookingId)?.entry;
    const column = layout.columns[target.columnIndex];
    if (!entry || !column || isSameTarget(target, block.origin)) {
      return returnBlock(block);
    }

    markDropped(target);
    left.set(withTiming(column.left, SETTLE));
    top.set(withTiming(target.top, SETTLE));
    const isMoved = await moveBooking({
      booking: entry.booking,
      staffId: column.member.id,
      startAt: toTimestamp(target.startMs),
    });
    if (isMoved) endDrag();
    else returnBlock(block);
  }

  const dragGesture = useDragGesture({
    geometry,
    horizontal,
    vertical,
    left,
    top,
    isLifted: drag !== null && !drag.isDropped,
    isEnabled: !drag?.isDropped,
    onLift: liftBlock,
    onSnap: showTarget,
    onDrop: (block, target) => void dropBlock(block, target),
  });
  return { dragGesture, drag, position: { left, top } };
}
