import {
  formatCount,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  SLOT_STEPS_MIN,
  type BookingSettings,
  type SlotStepMin,
} from '@dayline/core';
import { listNumberOptions } from '@/components/sheets/number-options';
import type { Option } from '@/components/sheets/option-sheet';
import { formatPeriod } from './describe-settings';

const LEAD_TIMES_MIN = [
  0,
  15,
  30,
  ...[1, 2, 3, 4, 6, 12].map((hours) => hours * MINUTES_PER_HOUR),
  ...[1, 2, 3, 5, 7].map((days) => days * MINUTES_PER_DAY),
];
const ADVANCE_DAYS = [1, 3, 7, 14, 21, 30, 45, 60, 90, 120, 180, 365];
const CUTOFF_HOURS = [0, 1, 2, 3, 4, 6, 12, 24, 48, 72, 168];

export const SLOT_STEP_OPTIONS: Option<SlotStepMin>[] = SLOT_STEPS_MIN.map(
  (value) => ({
    value,
    label: value === MINUTES_PER_HOUR ? 'Every hour' : `Every ${value} min`,
  }),
);

export const CONFIRM_MODE_OPTIONS: Option<BookingSettings['confirmMode']>[] = [
  {
    value: 'auto',
    label: 'Automatic',
    detail: 'Bookings are confirmed right away',
  },
  {
    value: 'manual',
    label: 'By request',
    detail: 'You confirm or decline each one',
  },
];

export function listLeadTimeOptions(storedMin: number): Option<number>[] {
  return listNumberOptions(LEAD_TIMES_MIN, storedMin, (minutes) =>
    minutes === 0 ? 'None' : formatPeriod(minutes),
  );
}

export function listAdvanceOptions(storedDays: number): Option<number>[] {
  return listNumberOptions(ADVANCE_DAYS, storedDays, (days) =>
    formatCount(days, 'day'),
  );
}

export function listCutoffOptions(storedHours: number): Option<number>[] {
  return listNumberOptions(CUTOFF_HOURS, storedHours, (hours) =>
    hours === 0 ? 'None' : formatPeriod(hours * MINUTES_PER_HOUR),
  );
}
