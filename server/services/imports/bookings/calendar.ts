import {
  addDays,
  chooseFreeStaff,
  getDayInterval,
  getOccupiedInterval,
  getWorkingIntervals,
  isWithinAnyInterval,
  listOccupancies,
  narrowSchedule,
  resolveZonedDay,
  toWallClock,
  type Interval,
  type Schedule,
  type ScheduledBooking,
  type SlotRuleInput,
  type StaffDay,
  type ZonedDay,
} from '@dayline/core';

interface SeatRequest extends Pick<SlotRuleInput, 'staffIds' | 'partySize'> {
  service: Omit<SlotRuleInput['service'], 'startTimes'>;
  startMs: number;
}

interface CalendarDay {
  date: string;
  zonedDay: ZonedDay;
  endMs: number;
  schedule: Schedule;
  staffDayById: Map<string, StaffDay>;
}

/** A shop's bookings by date and staff member, so that checking one more reads only those of its date. */
export class BookingCalendar {
  private readonly schedule: Schedule;
  private readonly dayByDate = new Map<string, CalendarDay>();

  constructor(schedule: Schedule) {
    this.schedule = schedule;
  }

  addBooking(booking: ScheduledBooking): void {
    const [occupancy] = listOccupancies([booking]);
    if (!occupancy) return;
    for (const day of this.listDays(occupancy)) {
      this.getStaffDay(day, booking.staffId).occupancies.push(occupancy);
    }
  }

  /** Returns who of `staffIds` has the seats, or null. Those who work at that time come first. */
  chooseStaff(request: SeatRequest): string | null {
    const candidate = getOccupiedInterval(request.startMs, request.service);
    const [day, nextDay] = this.listDays(candidate);
    const staffDays = request.staffIds.map((staffId) => {
      const staffDay = this.getStaffDay(day, staffId);
      return nextDay
        ? joinOccupancies(staffDay, this.getStaffDay(nextDay, staffId))
        : staffDay;
    });
    const workingStaff = staffDays.filter(({ workingIntervals }) =>
      isWithinAnyInterval(candidate, workingIntervals),
    );
    return (
      chooseFreeStaff(request, workingStaff, candidate) ??
      chooseFreeStaff(request, staffDays, candidate)
    );
  }

  /** A booking is shorter than a day, so it touches one or two. */
  private listDays({
    startMs,
    endMs,
  }: Interval): [CalendarDay, ...CalendarDay[]] {
    const day = this.getDay(toWallClock(startMs, this.schedule.timezone).date);
    return endMs <= day.endMs
      ? [day]
      : [day, this.getDay(addDays(day.date, 1))];
  }

  private getDay(date: string): CalendarDay {
    const day = this.dayByDate.get(date) ?? this.createDay(date);
    this.dayByDate.set(date, day);
    return day;
  }

  private createDay(date: string): CalendarDay {
    const zonedDay = resolveZonedDay(date, this.schedule.timezone);
    return {
      date,
      zonedDay,
      endMs: getDayInterval(zonedDay).endMs,
      schedule: narrowSchedule(this.schedule, zonedDay),
      staffDayById: new Map(),
    };
  }

  private getStaffDay(day: CalendarDay, staffId: string): StaffDay {
    const staffDay = day.staffDayById.get(staffId) ?? {
      staffId,
      workingIntervals: getWorkingIntervals(
        day.schedule,
        staffId,
        day.zonedDay,
      ),
      occupancies: [],
    };
    day.staffDayById.set(staffId, staffDay);
    return staffDay;
  }
}

/** A booking that crosses midnight is in both days, and counts once. */
function joinOccupancies(staffDay: StaffDay, nextDay: StaffDay): StaffDay {
  const occupancies = new Set([
    ...staffDay.occupancies,
    ...nextDay.occupancies,
  ]);
  return { ...staffDay, occupancies: [...occupancies] };
}
