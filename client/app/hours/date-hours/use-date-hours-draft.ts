import type { DateHours, MinuteRange } from '@dayline/core';
import { useState } from 'react';
import type { StoredHoursSchedule } from '@/hooks/data/schedule/hours';
import {
  proposeRanges,
  proposeWorkingStaffIds,
  type DateHoursKey,
} from './date-hours-draft';

interface DateHoursDraft {
  draft: DateHours;
  hasChanges: boolean;
  setRanges: (ranges: MinuteRange[]) => void;
  setIsWorking: (staffId: string, isWorking: boolean) => void;
}

/** Holds only the user's edits. Every other value follows the proposal for `key`, also when the date changes. */
export function useDateHoursDraft(
  schedule: StoredHoursSchedule,
  staffIds: string[],
  key: DateHoursKey,
): DateHoursDraft {
  const [editedRanges, setRanges] = useState<MinuteRange[]>();
  const [isWorkingById, setIsWorkingById] = useState<Record<string, boolean>>(
    {},
  );
  const proposedIds = proposeWorkingStaffIds(schedule, staffIds, key.date);
  const workingStaffIds = staffIds.filter(
    (id) => isWorkingById[id] ?? proposedIds.includes(id),
  );

  return {
    draft: {
      ...key,
      ranges: editedRanges ?? proposeRanges(schedule, key),
      workingStaffIds: key.staffId === null ? workingStaffIds : null,
    },
    hasChanges:
      editedRanges !== undefined ||
      workingStaffIds.join() !== proposedIds.join(),
    setRanges,
    setIsWorking: (staffId, isWorking) =>
      setIsWorkingById((current) => ({ ...current, [staffId]: isWorking })),
  };
}
