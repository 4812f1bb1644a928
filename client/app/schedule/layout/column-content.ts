import {
  getDayInterval,
  getShopRanges,
  listTimeBlocks,
  resolveZonedDay,
  toInterval,
  type Interval,
  type TimeBlock,
  type ZonedDay,
} from '@dayline/core';
import type { ScheduleEntry } from '../entries';
import type { DaySchedule } from '../use-day-schedules';
import {
  createElapsedAxis,
  toAxisInterval,
  WALL_CLOCK_AXIS,
  type Axis,
} from './axis';
import { listColumnStaff, type ColumnStaff } from './columns';
import { listEmptyClasses, type EmptyClass } from './empty-classes';
import type { TimelineView } from './timeline-view';

/** What a block of the timeline shows. */
export type TimelineItem = Interval & { key: string } & (
    | { kind: 'entry'; entry: ScheduleEntry }
    | { kind: 'emptyClass'; emptyClass: EmptyClass }
    | { kind: 'timeBlock'; timeBlock: TimeBlock }
  );

/** One staff member's date. Its intervals are coordinates of the axis. */
export interface ColumnContent {
  day: DaySchedule;
  zonedDay: ZonedDay;
  member: ColumnStaff;
  openIntervals: Interval[];
  /** Earliest first. */
  items: TimelineItem[];
}

interface TimelineContent {
  axis: Axis;
  contents: ColumnContent[];
}

export function getTimelineContent(view: TimelineView): TimelineContent {
  if (view.kind === 'day') {
    const { day } = view;
    const axis = createElapsedAxis(
      resolveZonedDay(day.date, day.schedule.timezone),
    );
    const contents = listColumnStaff(day.staff, day.bookings).map((member) =>
      getColumnContent(day, member, axis),
    );
    return { axis, contents };
  }

  const axis = WALL_CLOCK_AXIS;
  const contents = view.days.map((day) => {
    const member = day.staff.find(({ id }) => id === view.staffId) ?? {
      id: view.staffId,
      displayName: '',
      photoId: null,
      active: false,
    };
    return getColumnContent(day, member, axis);
  });
  return { axis, contents };
}

function getColumnContent(
  day: DaySchedule,
  member: ColumnStaff,
  axis: Axis,
): ColumnContent {
  const zonedDay = resolveZonedDay(day.date, day.schedule.timezone);
  const items = listItems(day, member.id, getDayInterval(zonedDay))
    .map((item) => ({ ...item, ...toAxisInterval(axis, zonedDay, item) }))
    .sort((first, second) => first.startMs - second.startMs);
  const openIntervals = getShopRanges(day.schedule, day.date).map((range) =>
    toInterval(axis.day, range),
  );
  return { day, zonedDay, member, openIntervals, items };
}

function listItems(
  day: DaySchedule,
  staffId: string,
  dateInterval: Interval,
): TimelineItem[] {
  const entries = [...day.continuedEntries, ...day.entries]
    .filter(({ booking }) => booking.staffId === staffId)
    .map<TimelineItem>((entry) => ({
      kind: 'entry',
      key: entry.booking.id,
      entry,
      startMs: Math.max(entry.startMs, dateInterval.startMs),
      endMs: entry.endMs,
    }));
  const emptyClasses = listEmptyClasses(day, staffId).map<TimelineItem>(
    (emptyClass) => ({
      kind: 'emptyClass',
      key: `${emptyClass.service.id} ${emptyClass.startAt}`,
      emptyClass,
      startMs: emptyClass.startMs,
      endMs: emptyClass.endMs,
    }),
  );
  const timeBlocks = listTimeBlocks(
    day.schedule.timeBlocks,
    staffId,
    dateInterval,
  ).map<TimelineItem>(({ startMs, endMs, ...timeBlock }) => ({
    kind: 'timeBlock',
    key: timeBlock.id,
    timeBlock,
    ...clipInterval({ startMs, endMs }, dateInterval),
  }));
  return [...entries, ...emptyClasses, ...timeBlocks];
}

export function clipInterval(interval: Interval, range: Interval): Interval {
  return {
    startMs: Math.max(interval.startMs, range.startMs),
    endMs: Math.min(interval.endMs, range.endMs),
  };
}
