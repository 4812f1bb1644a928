import type { Booking, StaffMember } from '@dayline/core';
import { TOUCH_TARGET } from '@/theme';
import type { TimelineView } from './timeline-view';

/** A day's lane fits a typical name and a time range, and three fit a 360 pt phone. A week's lets seven days fit a phone. */
const MIN_LANE_WIDTH_BY_KIND = { day: 94, week: TOUCH_TARGET };
/** The visible part of the first column that does not fit, which shows that there are more. */
const OVERFLOW_FRACTION = 0.2;
/** In a narrower column, a typical full name would be cut off. */
const MIN_FULL_NAME_WIDTH = 140;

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

interface NamedColumn {
  member: ColumnStaff;
  width: number;
}

/** Returns only the first name for a narrow column, unless it is a title such as "Dr." or another of `columns` shares it. */
export function getColumnTitle(
  { member, width }: NamedColumn,
  columns: NamedColumn[],
): string {
  const firstName = getFirstName(member);
  const isAmbiguous =
    firstName.endsWith('.') ||
    columns.some(
      (other) =>
        other.member.id !== member.id &&
        getFirstName(other.member) === firstName,
    );
  return width >= MIN_FULL_NAME_WIDTH || isAmbiguous
    ? member.displayName
    : firstName;
}

function getFirstName({ displayName }: ColumnStaff): string {
  return displayName.split(' ')[0] ?? displayName;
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
