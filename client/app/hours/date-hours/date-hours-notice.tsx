import {
  findDayOff,
  getShopRanges,
  type DateHours,
  type StaffMember,
} from '@dayline/core';
import type { ReactNode } from 'react';
import { Notice } from '@/components/feedback/notice';
import type { StoredHoursSchedule } from '@/hooks/data/schedule/hours';
import { useFormatter } from '@/hooks/use-formatter';
import { useStackNavigation } from '@/hooks/use-stack-navigation';
import { formatShortRanges } from '../week/week-labels';
import { isWithinRanges } from '../week/week-ranges';
import { applyDraft, listUnstaffedRanges } from './date-hours-draft';

interface DateHoursNoticeProps {
  schedule: StoredHoursSchedule;
  /** Those who take bookings. */
  staff: StaffMember[];
  /** Null for the shop's hours. */
  staffMember: StaffMember | null;
  draft: DateHours;
}

/** Gives the first reason, if any, why customers could not book all of `draft`. */
export function DateHoursNotice({
  schedule,
  staff,
  staffMember,
  draft,
}: DateHoursNoticeProps): ReactNode {
  const formatter = useFormatter();
  const navigation = useStackNavigation();
  const { staffId, date, ranges } = draft;

  const dayOff =
    findDayOff(schedule.daysOff, null, date) ??
    findDayOff(schedule.daysOff, staffId, date);
  if (dayOff) {
    const status =
      dayOff.staffId === null
        ? 'Shop closed'
        : `${staffMember?.displayName} has the day off`;
    return (
      <Notice
        tone="warning"
        icon="sun"
        title={dayOff.label ? `${status}: ${dayOff.label}` : status}
        message="These hours apply only if you change that day off."
        onPress={() =>
          navigation.navigate('DayOffEditor', { dayOffId: dayOff.id })
        }
      />
    );
  }

  if (staffMember) {
    const shopRanges = getShopRanges(schedule, date);
    if (isWithinRanges(ranges, shopRanges)) return null;
    return (
      <Notice
        tone="warning"
        icon="home"
        title={
          shopRanges.length === 0
            ? 'The shop is closed that day'
            : `The shop is open only ${formatShortRanges(formatter, shopRanges)}`
        }
        message="Customers can book only while it's open. Change the shop's hours for this date."
        onPress={() =>
          navigation.push('DateHoursEditor', { staffId: null, date })
        }
      />
    );
  }

  const unstaffedRanges = listUnstaffedRanges(
    applyDraft(schedule, draft),
    staff.map(({ id }) => id),
    date,
  );
  if (unstaffedRanges.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon="users"
      title={`Nobody works ${formatShortRanges(formatter, unstaffedRanges)}`}
      message="Choose who does, so that customers can book."
    />
  );
}
