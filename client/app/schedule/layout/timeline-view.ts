import type { DaySchedule } from '../use-day-schedules';

/** One day with a column per staff member, or one staff member with a column per day. */
export type TimelineView =
  | { kind: 'day'; day: DaySchedule }
  | { kind: 'week'; days: DaySchedule[]; staffId: string };

export interface ColumnKey {
  date: string;
  staffId: string;
}

export function listViewDays(view: TimelineView): DaySchedule[] {
  return view.kind === 'day' ? [view.day] : view.days;
}
