import { useCallback, useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  scrollTo,
  useFrameCallback,
  useSharedValue,
  type FrameInfo,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { GRID_INSET } from '../metrics';
import type { ScrollAxis } from '../use-scroll-axis';
import {
  clampValue,
  findBlockAt,
  findBlockById,
  getDropTarget,
  getScrollSpeed,
  isSameTarget,
  type DraggableBlock,
  type DragGeometry,
  type DropTarget,
  type Point,
} from './drag-geometry';
import { LIFT_DELAY_MS } from './drag-rules';

/** A drag in progress, on the UI thread. */
interface DragSession {
  /** As it was at the lift. */
  block: DraggableBlock;
  /** Where the finger was in the content, and the scroll offsets, at the lift. */
  startFinger: Point;
  startScroll: Point;
  translation: Point;
  target: DropTarget;
}

interface DragGestureOptions {
  geometry: DragGeometry;
  horizontal: ScrollAxis;
  vertical: ScrollAxis;
  /** The gesture moves these: the top left corner of the lifted block. */
  left: SharedValue<number>;
  top: SharedValue<number>;
  /** Clearing it cancels a drag in progress. */
  isEnabled: boolean;
  /** Set from `onLift` to `onDrop`. Auto-scroll checks each frame only then. */
  isLifted: boolean;
  onLift: (block: DraggableBlock) => void;
  /** Must keep its identity. */
  onSnap: (target: DropTarget) => void;
  /** `target` is null if the gesture was cancelled. */
  onDrop: (bookingId: string, target: DropTarget | null) => void;
}

/** Returns the offset of `axis` after `elapsedMs` of auto-scroll. */
function getNextOffset(
  { offset, maxOffset, viewportLength }: ScrollAxis,
  finger: { startPosition: number; translation: number },
  elapsedMs: number,
): number {
  'worklet';
  const { startPosition, translation } = finger;
  const position = startPosition + translation;
  const speed = getScrollSpeed(position, translation, viewportLength);
  if (speed === 0) return offset.get();
  return clampValue(offset.get() + speed * elapsedMs, 0, maxOffset);
}

/** One gesture for all blocks. It follows, snaps and scrolls on the UI thread, and only reports to React. */
export function useDragGesture({
  geometry,
  horizontal,
  vertical,
  left,
  top,
  isEnabled,
  isLifted,
  onLift,
  onSnap,
  onDrop,
}: DragGestureOptions): PanGesture {
  const session = useSharedValue<DragSession | null>(null);

  const moveBlock = useCallback(
    function moveBlock(drag: DragSession): void {
      'worklet';
      const { block, startFinger, startScroll, translation } = drag;
      const { frame } = block;
      const deltaX = translation.x + horizontal.offset.get() - startScroll.x;
      const deltaY = translation.y + vertical.offset.get() - startScroll.y;
      const blockTop = clampValue(frame.top + deltaY, 0, geometry.height);
      left.set(
        clampValue(frame.left + deltaX, 0, geometry.width - frame.width),
      );
      top.set(blockTop);

      const fingerX = startFinger.x + deltaX;
      // A live update can shift the block's origin.
      const currentBlock = findBlockById(geometry, block.bookingId) ?? block;
      const target = getDropTarget(geometry, currentBlock, {
        fingerX,
        blockTop,
      });
      session.set({ ...drag, target });
      if (!isSameTarget(target, drag.target)) scheduleOnRN(onSnap, target);
    },
    [geometry, horizontal, vertical, left, top, session, onSnap],
  );

  const scrollNearEdges = useCallback(
    ({ timeSincePreviousFrame: elapsedMs }: FrameInfo): void => {
      'worklet';
      const drag = session.get();
      if (!drag || elapsedMs === null) return;
      const { startFinger, startScroll, translation } = drag;
      const x = getNextOffset(
        horizontal,
        {
          startPosition: startFinger.x - startScroll.x,
          translation: translation.x,
        },
        elapsedMs,
      );
      const y = getNextOffset(
        vertical,
        {
          startPosition: startFinger.y + GRID_INSET - startScroll.y,
          translation: translation.y,
        },
        elapsedMs,
      );
      if (x === horizontal.offset.get() && y === vertical.offset.get()) return;
      horizontal.offset.set(x);
      vertical.offset.set(y);
      scrollTo(horizontal.viewRef, x, 0, false);
      scrollTo(vertical.viewRef, 0, y, false);
      moveBlock(drag);
    },
    [horizontal, vertical, session, moveBlock],
  );
  const frameCallback = useFrameCallback(scrollNearEdges, false);
  useEffect(() => frameCallback.setActive(isLifted), [frameCallback, isLifted]);

  return Gesture.Pan()
    .withTestId('timeline-drag')
    .enabled(isEnabled)
    .activateAfterLongPress(LIFT_DELAY_MS)
    .onTouchesDown(({ allTouches: [touch] }, manager) => {
      // Elsewhere a resting finger must still be able to scroll or tap.
      if (session.get() || !touch) return;
      if (!findBlockAt(geometry, touch)) manager.fail();
    })
    .onStart(({ x, y }) => {
      const block = findBlockAt(geometry, { x, y });
      if (!block) return;
      left.set(block.frame.left);
      top.set(block.frame.top);
      session.set({
        block,
        startFinger: { x, y },
        startScroll: { x: horizontal.offset.get(), y: vertical.offset.get() },
        translation: { x: 0, y: 0 },
        target: block.origin,
      });
      scheduleOnRN(onLift, block);
    })
    .onUpdate(({ translationX: x, translationY: y }) => {
      const drag = session.get();
      if (drag) moveBlock({ ...drag, translation: { x, y } });
    })
    .onEnd((_event, isCompleted) => {
      const drag = session.get();
      if (!drag) return;
      session.set(null);
      const { block, target } = drag;
      scheduleOnRN(onDrop, block.bookingId, isCompleted ? target : null);
    });
}
