import {
  getCustomerLabel,
  getOccupiedInterval,
  listBookableStaff,
  listConflictCauses,
  listTimeBlocks,
  MS_PER_MINUTE,
  toTimestamp,
  type Booking,
  type ClassKey,
  type ConflictCause,
  type Service,
  type StaffMember,
  type TimeBlock,
} from '@dayline/core';
import {
  countSeats,
  getCapacity,
  listAttendees,
  type Seats,
} from '@/app/schedule/entries';
import type { ShopSchedule } from '@/hooks/data/schedule/schedule';

export interface ScheduledClass {
  key: ClassKey;
  serviceName: string;
  staffName: string;
  durationMin: number;
  endAt: string;
  /** The bookings that were not declined or cancelled, by name. */
  attendees: Booking[];
  seats: Seats;
  /** Whether the service is on and the teacher still performs it. */
  isBookable: boolean;
  /** Why the teacher does not work throughout the class. */
  conflictCauses: ConflictCause[];
  /** The first block over the class, such as that of its cancellation. */
  timeBlock: TimeBlock | undefined;
}

export interface ClassProps {
  scheduledClass: ScheduledClass;
}

interface ClassSources {
  /** Those of the class's date. */
  bookings: Booking[];
  services: Service[];
  staff: StaffMember[];
  schedule: ShopSchedule;
}

/** Returns null when nobody is booked and the service or the teacher was deleted. */
export function buildScheduledClass(
  key: ClassKey,
  { bookings, services, staff, schedule }: ClassSources,
): ScheduledClass | null {
  const service = services.find(({ id }) => id === key.serviceId);
  const teacher = staff.find(({ id }) => id === key.staffId);
  const attendees = listAttendees(bookings, key).sort((first, second) =>
    getCustomerLabel(first).localeCompare(getCustomerLabel(second)),
  );
  // A booking keeps the terms that it was made with.
  const terms =
    attendees[0] ?? (service && { ...service, serviceName: service.name });
  const staffName = attendees[0]?.staffName ?? teacher?.displayName;
  if (!terms || !staffName) return null;

  const { serviceName, durationMin } = terms;
  const interval = getOccupiedInterval(Date.parse(key.startAt), terms);
  const bookableStaff = service ? listBookableStaff(service, staff) : [];
  return {
    key,
    serviceName,
    staffName,
    durationMin,
    endAt: toTimestamp(interval.startMs + durationMin * MS_PER_MINUTE),
    attendees,
    seats: countSeats(attendees, getCapacity(services, key.serviceId)),
    isBookable: bookableStaff.some(({ id }) => id === key.staffId),
    conflictCauses: listConflictCauses(schedule, key.staffId, interval),
    timeBlock: listTimeBlocks(schedule.timeBlocks, key.staffId, interval)[0],
  };
}

/** Lists the bookings whose customer has no account, and so gets no email or chat message. */
export function listUnreachable(bookings: Booking[]): Booking[] {
  return bookings.filter(({ customerId }) => customerId === null);
}
