import { formatCount } from '@dayline/core';
import type { ScheduleChange } from '@/hooks/data/hours';
import type { Toast } from '@/stores/toast-store';

/** Mentions the conflicts, because a screen reader announces a toast but not a new notice. */
export function createSavedToast(
  subject: string,
  { conflictCount }: ScheduleChange,
): Toast {
  const message = conflictCount
    ? `${subject} saved. ${formatCount(conflictCount, 'booking needs', 'bookings need')} a new time.`
    : `${subject} saved`;
  return { kind: 'success', message };
}
