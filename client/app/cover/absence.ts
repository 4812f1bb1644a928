import type { StaffMember } from '@dayline/core';
import type { DateRange } from '@/components/calendar/date-range';

export interface Absence {
  member: StaffMember;
  /** `to` is `MAX_DATE` for all upcoming bookings. */
  dates: DateRange;
}
