import {
  MINUTES_PER_HOUR,
  overlapsInterval,
  toInstantMs,
  toInterval,
  type Formatter,
  type Interval,
  type ZonedDay,
} from '@dayline/core';
import type { ScheduleEntry } from '../entries';
import { toAxisInterval, type Axis } from './axis';
import { listClosedPeriods } from './closed-periods';
import {
  clipInterval,
  getTimelineContent,
  type ColumnContent,
  type TimelineItem,
} from './column-content';
import { getColumnWidth, type ColumnStaff } from './columns';
import { listHourMarks } from './hour-marks';
import { assignLanes } from './lanes';
import { listSnapPoints, type SnapPoint } from './snap-points';
import {
  createTimeScale,
  getOffset,
  getSpan,
  type TimeScale,
  type VerticalSpan,
} from './time-scale';
import type { TimelineView } from './timeline-view';

export interface Frame extends VerticalSpan {
  left: number;
  width: number;
}

export interface BlockLayout {
  item: TimelineItem;
  /** Relative to the column. */
  frame: Frame;
  bufferHeight: number;
}

interface EntryLayout {
  entry: ScheduleEntry;
  columnIndex: number;
  /** Relative to the first column. */
  frame: Frame;
}

export interface ClosedLayout extends VerticalSpan {
  label: string;
}

export interface ColumnLayout {
  date: string;
  zonedDay: ZonedDay;
  member: ColumnStaff;
  left: number;
  width: number;
  blocks: BlockLayout[];
  closedBlocks: ClosedLayout[];
  snapPoints: SnapPoint[];
}

export interface HourLayout {
  hour: number;
  top: number;
  label: string;
}

export interface TimelineLayout {
  /** Of all columns together. */
  width: number;
  height: number;
  /** The end of the last block, or of the opening hours if there is none. */
  contentBottom: number;
  axis: Axis;
  scale: TimeScale;
  hours: HourLayout[];
  columns: ColumnLayout[];
}

interface TimelineInput {
  view: TimelineView;
  /** The wall-clock hour to include even if the shop is closed; null unless `view` holds today. */
  currentHour: number | null;
  /** The width in which the columns scroll. */
  viewportWidth: number;
  slotStepMin: number;
  formatter: Formatter;
}

interface ColumnInput extends TimelineInput {
  axis: Axis;
  scale: TimeScale;
  range: Interval;
  columnCount: number;
}

/** Positions everything on the timeline, in points. */
export function computeTimelineLayout(input: TimelineInput): TimelineLayout {
  const { view, currentHour, formatter } = input;
  const { axis, contents } = getTimelineContent(view);
  const intervals = contents.flatMap(listRequiredIntervals);
  if (currentHour !== null) {
    const hourMs = toInstantMs(axis.day, currentHour * MINUTES_PER_HOUR);
    intervals.push({ startMs: hourMs, endMs: hourMs });
  }

  const marks = listHourMarks(axis.day, intervals);
  const instants = marks.map(({ instantMs }) => instantMs);
  const range = {
    startMs: Math.min(...instants),
    endMs: Math.max(...instants),
  };
  const itemIntervals = contents.flatMap(({ items }) =>
    items.map((item) => clipInterval(item, range)),
  );
  const scale = createTimeScale(range, itemIntervals);
  const contentIntervals =
    itemIntervals.length > 0
      ? itemIntervals
      : contents.flatMap(({ openIntervals }) => openIntervals);
  const contentEndMs = Math.max(
    range.startMs,
    ...contentIntervals.map(({ endMs }) => endMs),
  );

  const columnCount = contents.length;
  const columnInput = { ...input, axis, scale, range, columnCount };
  const columns: ColumnLayout[] = [];
  let width = 0;
  for (const content of contents) {
    const column = computeColumnLayout(content, width, columnInput);
    columns.push(column);
    width += column.width;
  }

  return {
    width,
    height: getOffset(scale, range.endMs),
    contentBottom: getOffset(scale, contentEndMs),
    axis,
    scale,
    hours: marks.map(({ hour, instantMs }) => ({
      hour,
      top: getOffset(scale, instantMs),
      label: formatter.formatHour(hour),
    })),
    columns,
  };
}

/** Returns where `interval`, in instants, lies in `column`. */
export function getColumnSpan(
  { axis, scale }: Pick<TimelineLayout, 'axis' | 'scale'>,
  { zonedDay }: Pick<ColumnLayout, 'zonedDay'>,
  interval: Interval,
): VerticalSpan {
  return getSpan(scale, toAxisInterval(axis, zonedDay, interval));
}

export function listEntryBlocks({ columns }: TimelineLayout): EntryLayout[] {
  return columns.flatMap((column, columnIndex) =>
    column.blocks.flatMap(({ item, frame }) => {
      if (item.kind !== 'entry') return [];
      const left = column.left + frame.left;
      return { entry: item.entry, columnIndex, frame: { ...frame, left } };
    }),
  );
}

export function findBookingBlock(
  layout: TimelineLayout,
  bookingId: string,
): EntryLayout | undefined {
  return listEntryBlocks(layout).find(
    ({ entry }) => entry.booking.id === bookingId,
  );
}

/** Lists what the axis must enclose. A time block that shows within the opening hours is clipped instead. */
function listRequiredIntervals({
  openIntervals,
  items,
}: ColumnContent): Interval[] {
  const requiredItems = items.filter(
    (item) =>
      item.kind !== 'timeBlock' ||
      !openIntervals.some((open) => overlapsInterval(open, item)),
  );
  return [...openIntervals, ...requiredItems];
}

function computeColumnLayout(
  content: ColumnContent,
  left: number,
  input: ColumnInput,
): ColumnLayout {
  const { day, zonedDay, member, items } = content;
  const { view, scale, viewportWidth, columnCount } = input;
  const assignments = assignLanes(items);
  const width = getColumnWidth({
    kind: view.kind,
    viewportWidth,
    columnCount,
    laneCount: Math.max(1, ...assignments.map(({ laneCount }) => laneCount)),
  });
  const blocks = assignments.map(({ item, laneIndex, laneCount }) => ({
    item,
    frame: {
      ...getSpan(scale, item),
      left: (width / laneCount) * laneIndex,
      width: width / laneCount,
    },
    bufferHeight: getBufferHeight(item, scale),
  }));
  return {
    date: day.date,
    zonedDay,
    member,
    left,
    width,
    blocks,
    closedBlocks: listClosedBlocks(content, input),
    snapPoints: listSnapPoints(content, input),
  };
}

function getBufferHeight(item: TimelineItem, scale: TimeScale): number {
  if (item.kind !== 'entry') return 0;
  const bufferMs = item.entry.bufferEndMs - item.entry.endMs;
  return getSpan(scale, { startMs: item.endMs, endMs: item.endMs + bufferMs })
    .height;
}

function listClosedBlocks(
  { day: { schedule, date }, member }: ColumnContent,
  { axis, scale, formatter }: ColumnInput,
): ClosedLayout[] {
  return listClosedPeriods({ schedule, member, date, formatter })
    .map(({ startMin, endMin, label }) => ({
      label,
      ...getSpan(
        scale,
        toInterval(axis.day, { openMin: startMin, closeMin: endMin }),
      ),
    }))
    .filter(({ height }) => height > 0);
}
