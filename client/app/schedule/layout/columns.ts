import type { Booking, StaffMember } from '@dayline/core';
import { TOUCH_TARGET } from '@/theme';
import type { TimelineView } from './timeline-view';

/** A day's lane fits a typical name and a time range, and three fit a 360 pt phone. A week's lets seven days fit a phone. */
const MIN_LANE_WIDTH_BY_KIND = { day: 94, week: TOUCH_TARGET };
/** The visible part of the first column that does not fit, which shows that there are more. */
const OVERFLOW_FRACTION = 0.2;

export type ColumnStaff = Pick<
  StaffMember,
  'id' | 'displayName' | 'photoId' | 'active'
>;

/** Lists the active `staff`, then anyone inactive or deleted who has one of `bookings`. */
export function listColumnStaff(
  staff: StaffMember[],
  bookings: Booking[],
): ColumnStaff[] {
  const columnStaff: ColumnStaff[] = staff.filter(({ active }) => active);
  for (const { staffId, staffName } of bookings) {
    if (!columnStaff.some(({ id }) => id === staffId)) {
      const photoId = staff.find(({ id }) => id === staffId)?.photoId ?? null;
      columnStaff.push({
        id: staffId,
        displayName: staffName,
        photoId,
        active: false,
      });
    }
  }
  return columnStaff;
}

interface ColumnWidthInput {
  kind: TimelineView['kind'];
  viewportWidth: number;
  columnCount: number;
  /** The most blocks that sit side by side in this column. */
  laneCount: number;
}

export function getColumnWidth({
  kind,
  viewportWidth,
  columnCount,
  laneCount,
}: ColumnWidthInput): number {
  const minLaneWidth = MIN_LANE_WIDTH_BY_KIND[kind];
  const maxVisibleCount = viewportWidth / minLaneWidth;
  const visibleCount =
    columnCount <= maxVisibleCount
      ? columnCount
      : Math.floor(maxVisibleCount - OVERFLOW_FRACTION) + OVERFLOW_FRACTION;
  return Math.max(
    Math.floor(viewportWidth / visibleCount),
    laneCount * minLaneWidth,
  );
}
