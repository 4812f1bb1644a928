import { formatCount } from '@dayline/core';
import type { ScheduleChange } from '@/hooks/data/schedule/hours';
import type { Toast } from '@/stores/toast-store';

export function describeConflictCount(conflictCount: number): string {
  return `${formatCount(conflictCount, 'booking needs', 'bookings need')} a new time`;
}

/** Mentions the conflicts, because a screen reader announces a toast but not a new notice. */
export function createSavedToast(
  subject: string,
  { conflicts }: ScheduleChange,
): Toast {
  const message = conflicts?.length
    ? `${subject} saved. ${describeConflictCount(conflicts.length)}.`
    : `${subject} saved`;
  return { kind: 'success', message };
}
