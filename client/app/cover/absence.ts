import type { DateRange, StaffMember } from '@dayline/core';

export interface Absence {
  member: StaffMember;
  /** `to` is `MAX_DATE` for all upcoming bookings. */
  dates: DateRange;
}
