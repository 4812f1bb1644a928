import {
  getShopRanges,
  MINUTES_PER_HOUR,
  resolveZonedDay,
  toInstantMs,
  toInterval,
  type Formatter,
  type ZonedDay,
} from '@dayline/core';
import type { ScheduleEntry } from '../entries';
import type { DaySchedule } from '../use-day-schedule';
import { listClosedPeriods } from './closed-periods';
import { getColumnWidth, listColumnStaff, type ColumnStaff } from './columns';
import { listHourMarks } from './hour-marks';
import { assignLanes } from './lanes';
import {
  createTimeScale,
  getOffset,
  getSpan,
  type TimeScale,
  type VerticalSpan,
} from './time-scale';

export interface EntryLayout {
  entry: ScheduleEntry;
  /** Relative to the column. */
  frame: VerticalSpan & { left: number; width: number };
  bufferHeight: number;
}

export interface ClosedLayout extends VerticalSpan {
  label: string;
}

export interface ColumnLayout {
  member: ColumnStaff;
  width: number;
  entryBlocks: EntryLayout[];
  closedBlocks: ClosedLayout[];
}

export interface HourLayout {
  top: number;
  label: string;
}

interface TimelineLayout {
  height: number;
  /** The end of the last booking, or of the opening hours on a day without bookings. */
  contentBottom: number;
  scale: TimeScale;
  hours: HourLayout[];
  columns: ColumnLayout[];
}

interface TimelineInput {
  day: DaySchedule;
  /** The wall-clock hour to include even if the shop is closed; null unless the date is today. */
  currentHour: number | null;
  /** The width in which the columns scroll. */
  viewportWidth: number;
  formatter: Formatter;
}

interface ColumnInput extends TimelineInput {
  zonedDay: ZonedDay;
  scale: TimeScale;
  columnCount: number;
}

/** Positions everything on a day's timeline, in points. Heights follow elapsed time, not the wall clock. */
export function computeTimelineLayout(input: TimelineInput): TimelineLayout {
  const { day, currentHour, formatter } = input;
  const zonedDay = resolveZonedDay(day.date, day.schedule.timezone);
  const openIntervals = getShopRanges(day.schedule, day.date).map((range) =>
    toInterval(zonedDay, range),
  );
  const intervals = [...openIntervals, ...day.entries];
  if (currentHour !== null) {
    const hourMs = toInstantMs(zonedDay, currentHour * MINUTES_PER_HOUR);
    intervals.push({ startMs: hourMs, endMs: hourMs });
  }

  const marks = listHourMarks(zonedDay, intervals);
  const instants = marks.map(({ instantMs }) => instantMs);
  const range = {
    startMs: Math.min(...instants),
    endMs: Math.max(...instants),
  };
  const scale = createTimeScale(range, day.entries);
  const staff = listColumnStaff(day.staff, day.bookings);
  const columnInput = { ...input, zonedDay, scale, columnCount: staff.length };
  const content = day.entries.length > 0 ? day.entries : openIntervals;
  const contentEndMs = Math.max(
    range.startMs,
    ...content.map(({ endMs }) => endMs),
  );

  return {
    height: getOffset(scale, range.endMs),
    contentBottom: getOffset(scale, contentEndMs),
    scale,
    hours: marks.map(({ hour, instantMs }) => ({
      top: getOffset(scale, instantMs),
      label: formatter.formatHour(hour),
    })),
    columns: staff.map((member) => computeColumnLayout(member, columnInput)),
  };
}

function computeColumnLayout(
  member: ColumnStaff,
  input: ColumnInput,
): ColumnLayout {
  const { day, scale, viewportWidth, columnCount } = input;
  const assignments = assignLanes(
    day.entries.filter(({ booking }) => booking.staffId === member.id),
  );
  const width = getColumnWidth({
    viewportWidth,
    columnCount,
    laneCount: Math.max(1, ...assignments.map(({ laneCount }) => laneCount)),
  });
  const entryBlocks = assignments.map(({ item, laneIndex, laneCount }) => ({
    entry: item,
    frame: {
      ...getSpan(scale, item),
      left: (width / laneCount) * laneIndex,
      width: width / laneCount,
    },
    bufferHeight:
      getOffset(scale, item.bufferEndMs) - getOffset(scale, item.endMs),
  }));
  const closedBlocks = listClosedBlocks(member, input);
  return { member, width, entryBlocks, closedBlocks };
}

function listClosedBlocks(
  member: ColumnStaff,
  { day: { schedule, date }, zonedDay, scale, formatter }: ColumnInput,
): ClosedLayout[] {
  return listClosedPeriods({ schedule, member, date, formatter })
    .map(({ startMin, endMin, label }) => ({
      label,
      ...getSpan(scale, {
        startMs: toInstantMs(zonedDay, startMin),
        endMs: toInstantMs(zonedDay, endMin),
      }),
    }))
    .filter(({ height }) => height > 0);
}
