/** The arithmetic of a drag, in the coordinates of the columns' content. Worklets come before their callers, since they are not hoisted. */
import type { SnapPoint } from '../../layout/snap-points';
import {
  listEntryBlocks,
  type Frame,
  type TimelineLayout,
} from '../../layout/timeline-layout';
import { getDragRefusal } from './drag-rules';

/** Auto-scroll starts this far from an edge of the viewport. */
const EDGE_WIDTH = 56;
/** In points per millisecond, at the edge itself. */
const MAX_SCROLL_SPEED = 0.6;
/** A block that is lifted near an edge does not scroll until it has moved this far. */
const MIN_SCROLL_TRANSLATION = 12;

export interface DropTarget extends SnapPoint {
  columnIndex: number;
}

export interface DraggableBlock {
  bookingId: string;
  frame: Frame;
  origin: DropTarget;
}

interface DropColumn {
  date: string;
  left: number;
  snapPoints: SnapPoint[];
}

/** The part of the layout that is copied to the UI thread. */
export interface DragGeometry {
  width: number;
  height: number;
  columns: DropColumn[];
  blocks: DraggableBlock[];
}

export interface Point {
  x: number;
  y: number;
}

export function createDragGeometry(
  layout: TimelineLayout,
  isOnline: boolean,
): DragGeometry {
  const { width, height, columns } = layout;
  const blocks = listEntryBlocks(layout)
    .filter(({ entry }) => getDragRefusal(entry, isOnline) === null)
    .map(({ entry, columnIndex, frame }) => ({
      bookingId: entry.booking.id,
      frame,
      origin: { columnIndex, top: frame.top, startMs: entry.startMs },
    }));
  return {
    width,
    height,
    columns: columns.map(({ date, left, snapPoints }) => ({
      date,
      left,
      snapPoints,
    })),
    blocks,
  };
}

export function clampValue(value: number, min: number, max: number): number {
  'worklet';
  return Math.max(min, Math.min(value, max));
}

export function isSameTarget(first: DropTarget, second: DropTarget): boolean {
  'worklet';
  return (
    first.columnIndex === second.columnIndex && first.startMs === second.startMs
  );
}

export function findBlockById(
  { blocks }: DragGeometry,
  bookingId: string,
): DraggableBlock | undefined {
  'worklet';
  return blocks.find((block) => block.bookingId === bookingId);
}

export function findBlockAt(
  { blocks }: DragGeometry,
  { x, y }: Point,
): DraggableBlock | undefined {
  'worklet';
  return blocks.find(
    ({ frame: { left, top, width, height } }) =>
      left <= x && x < left + width && top <= y && y < top + height,
  );
}

/** Returns the column under the finger, and its start nearest to the top of the block. */
export function getDropTarget(
  { columns }: DragGeometry,
  { origin }: DraggableBlock,
  { fingerX, blockTop }: { fingerX: number; blockTop: number },
): DropTarget {
  'worklet';
  const columnIndex = Math.max(
    0,
    columns.filter(({ left }) => left <= fingerX).length - 1,
  );
  const snapPoints = columns[columnIndex]?.snapPoints ?? [];
  // The booking's own start may be off the grid. It stays available in the columns of its date.
  const isSameDate =
    columns[columnIndex]?.date === columns[origin.columnIndex]?.date;
  let nearest: SnapPoint = isSameDate ? origin : (snapPoints[0] ?? origin);
  for (const point of snapPoints) {
    if (Math.abs(point.top - blockTop) < Math.abs(nearest.top - blockTop)) {
      nearest = point;
    }
  }
  return { columnIndex, top: nearest.top, startMs: nearest.startMs };
}

/** Returns the signed speed along one axis, for a finger that has moved by `translation` to `position` in the viewport. */
export function getScrollSpeed(
  position: number,
  translation: number,
  viewportLength: number,
): number {
  'worklet';
  if (Math.abs(translation) < MIN_SCROLL_TRANSLATION) return 0;
  const startCloseness = clampValue(1 - position / EDGE_WIDTH, 0, 1);
  const endDistance = viewportLength - position;
  const endCloseness = clampValue(1 - endDistance / EDGE_WIDTH, 0, 1);
  return (endCloseness - startCloseness) * MAX_SCROLL_SPEED;
}
