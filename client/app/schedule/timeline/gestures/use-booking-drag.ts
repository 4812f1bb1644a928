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
  findBlockById,
  isSameTarget,
  type DraggableBlock,
  type DropTarget,
} from './drag-geometry';
import { useDragGesture } from './use-drag-gesture';

const SETTLE = { duration: 180 };

interface DragState {
  bookingId: string;
  target: DropTarget;
  /** From the release until the move is saved or the block is back. */
  isDropped: boolean;
}

interface DraggedBooking {
  entry: ScheduleEntry;
  block: DraggableBlock;
}

export type Drag = DragState & DraggedBooking;

interface BookingDragOptions {
  layout: TimelineLayout;
  /** Set while `layout` is still that of the period before. */
  isLoading: boolean;
  horizontal: ScrollAxis;
  vertical: ScrollAxis;
}

export interface BookingDrag {
  dragGesture: PanGesture;
  drag: Drag | null;
  /** The top left corner of the lifted block. */
  position: { left: SharedValue<number>; top: SharedValue<number> };
}

/** Lifts a booking on a long press. After the drop the block waits for the confirmation, and returns without one. */
export function useBookingDrag({
  layout,
  isLoading,
  horizontal,
  vertical,
}: BookingDragOptions): BookingDrag {
  const isOnline = useIsOnline();
  const { moveBooking } = useMoveBooking();
  const [state, setState] = useState<DragState | null>(null);
  const left = useSharedValue(0);
  const top = useSharedValue(0);
  const geometry = useMemo(
    () => createDragGeometry(layout, isOnline),
    [layout, isOnline],
  );

  /** Returns undefined once the booking is off the timeline or can no longer move, as after a live update or a change of date. */
  function findDraggedBooking(bookingId: string): DraggedBooking | undefined {
    if (isLoading) return undefined;
    const block = findBlockById(geometry, bookingId);
    const entry = findBookingBlock(layout, bookingId)?.entry;
    return block && entry && { entry, block };
  }

  function liftBlock({ bookingId, origin }: DraggableBlock): void {
    playLiftHaptic();
    setState({ bookingId, target: origin, isDropped: false });
  }

  const showTarget = useCallback((target: DropTarget): void => {
    playSelectionHaptic();
    setState((current) => current && { ...current, target });
  }, []);

  function endDrag(): void {
    setState(null);
  }

  function markDropped(target: DropTarget): void {
    setState((current) => current && { ...current, target, isDropped: true });
  }

  function returnBlock({ frame, origin }: DraggableBlock): void {
    markDropped(origin);
    left.set(withTiming(frame.left, SETTLE));
    top.set(withTiming(frame.top, SETTLE, () => scheduleOnRN(endDrag)));
  }

  async function dropBlock(
    bookingId: string,
    target: DropTarget | null,
  ): Promise<void> {
    const dragged = findDraggedBooking(bookingId);
    if (!dragged) return endDrag();
    const { entry, block } = dragged;
    const column = target && layout.columns[target.columnIndex];
    if (!column || isSameTarget(target, block.origin)) {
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

  const dragged = state && findDraggedBooking(state.bookingId);
  const drag = dragged ? { ...state, ...dragged } : null;
  const isLifted = drag !== null && !drag.isDropped;
  const dragGesture = useDragGesture({
    geometry,
    horizontal,
    vertical,
    left,
    top,
    isLifted,
    isEnabled: state ? isLifted : !isLoading,
    onLift: liftBlock,
    onSnap: showTarget,
    onDrop: (bookingId, target) => void dropBlock(bookingId, target),
  });
  return { dragGesture, drag, position: { left, top } };
}
