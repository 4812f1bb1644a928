import {
  formatCount,
  isWindowEmpty,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  type Formatter,
} from '@dayline/core';
import type { SettingsValues } from './settings-form-schema';

const EXAMPLE_OPEN_MIN = 9 * MINUTES_PER_HOUR;

/** "45 minutes", "1 hour 30 minutes", "24 hours" or "2 days" */
export function formatPeriod(periodMin: number): string {
  if (periodMin > MINUTES_PER_DAY && periodMin % MINUTES_PER_DAY === 0) {
    return formatCount(periodMin / MINUTES_PER_DAY, 'day');
  }
  const hours = Math.floor(periodMin / MINUTES_PER_HOUR);
  const minutes = periodMin % MINUTES_PER_HOUR;
  if (hours === 0) return formatCount(minutes, 'minute');
  if (minutes === 0) return formatCount(hours, 'hour');
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')}`;
}

export function describeWindow(settings: SettingsValues): string {
  const leadTime = formatPeriod(settings.leadTimeMin);
  const advance = formatCount(settings.advanceDays, 'day');
  if (isWindowEmpty(settings)) {
    return `This leaves nothing to book. Ask for less than ${advance} of notice, or let customers book further ahead.`;
  }
  return settings.leadTimeMin === 0
    ? `Customers can book at the last minute, and up to ${advance} ahead.`
    : `Customers can book from ${leadTime} to ${advance} ahead.`;
}

export function describeSlotStep(
  { slotStepMin }: SettingsValues,
  formatter: Formatter,
): string {
  const startTimes = [0, 1, 2].map((index) =>
    formatter.formatMinuteOfDay(EXAMPLE_OPEN_MIN + index * slotStepMin),
  );
  const openTime = formatter.formatShortTime(EXAMPLE_OPEN_MIN);
  return `If you open at ${openTime}, bookings can start at ${startTimes.join(', ')} and so on.`;
}

export function describeConfirmMode({ confirmMode }: SettingsValues): string {
  return confirmMode === 'auto'
    ? 'An online booking is confirmed as soon as the customer makes it.'
    : 'An online booking arrives as a request, and holds its time until you confirm or decline it.';
}

export function describeCutoff({
  cancelCutoffHours,
  confirmMode,
}: SettingsValues): string {
  const cutoff =
    cancelCutoffHours === 0
      ? 'until it starts'
      : `until ${formatPeriod(cancelCutoffHours * MINUTES_PER_HOUR)} before it starts`;
  return confirmMode === 'auto'
    ? `Customers can cancel or reschedule a booking ${cutoff}. After that, they have to message you.`
    : `Customers can cancel a confirmed booking ${cutoff}. After that, or to reschedule, they have to message you.`;
}

export function describeNotePrompt({ notePrompt }: SettingsValues): string {
  const question = notePrompt?.trim();
  return question
    ? `Customers see “${question}” above the note box when they book.`
    : 'Customers can leave a note when they book. Add a question to guide them.';
}
