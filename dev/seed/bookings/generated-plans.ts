/** Fills every day but today with random bookings, each in a slot that core's rule offers. */
import {
  addDays,
  listDates,
  listSlots,
  type ScheduledBooking,
  type Service,
} from '@dayline/core';
import { faker } from '@faker-js/faker/locale/base';
import type { Salon, TeamMember } from '../salon';
import { BOOKING_SETTINGS, FUTURE_DAY_COUNT } from '../salon-data';
import type { BookingPlan } from './booking-plan';
import { pickAppointmentCount } from './demand';
import { createCustomerPicker } from './regulars';
import { isFullyScripted } from './scripted-plans';

/** One start of a service. A class has several bookings in it. */
type Appointment = Pick<
  BookingPlan,
  'service' | 'teamMember' | 'date' | 'startMs'
>;

type Scenario = Pick<BookingPlan, 'source' | 'outcome' | 'reason'>;

/** Later classes have no attendee yet. */
const CLASS_BOOKING_DAY_COUNT = 7;
const NOTE_PROBABILITY = 0.12;

const NOTES = [
  'I may be five minutes late.',
  'Fragrance-free products, please.',
  'I’ll bring a photo of what I have in mind.',
  'Getting ready for a wedding!',
  'A quiet appointment, please.',
  'I need to leave on time for school pickup.',
];

const SCENARIOS: { weight: number; value: Scenario }[] = [
  { weight: 55, value: { source: 'customer', outcome: 'completed' } },
  { weight: 35, value: { source: 'shop', outcome: 'completed' } },
  { weight: 3, value: { source: 'customer', outcome: 'no_show' } },
  {
    weight: 5,
    value: { source: 'customer', outcome: 'cancelled_by_customer' },
  },
  {
    weight: 1,
    value: {
      source: 'customer',
      outcome: 'declined',
      reason: 'We’re short-handed that day. Could you try another?',
    },
  },
  {
    weight: 1,
    value: {
      source: 'shop',
      outcome: 'cancelled_by_shop',
      reason: 'Your stylist has a family commitment at that time.',
    },
  },
];

export function generatePlans(
  salon: Salon,
  scriptedPlans: BookingPlan[],
): BookingPlan[] {
  const { today, firstDate } = salon;
  const pickCustomerName = createCustomerPicker(
    scriptedPlans.filter((plan) => !isFullyScripted(plan)),
  );
  const appointments = listDates(firstDate, addDays(today, FUTURE_DAY_COUNT))
    .reverse()
    .filter((date) => date !== today)
    .flatMap((date) => generateAppointments(salon, date, scriptedPlans));

  return appointments.flatMap((appointment) =>
    faker.helpers.multiple(
      () => ({
        ...appointment,
        ...generateScenario(),
        customerName: pickCustomerName(appointment),
      }),
      { count: pickBookingCount(appointment, today) },
    ),
  );
}

/** A past class was at least half full, and an upcoming one has seats left. */
function pickBookingCount(
  { service, date }: Appointment,
  today: string,
): number {
  const { capacity } = service;
  if (!isClass(service)) return 1;
  if (date > addDays(today, CLASS_BOOKING_DAY_COUNT)) return 0;
  const halfCount = Math.ceil(capacity / 2);
  return faker.number.int(
    date < today
      ? { min: halfCount, max: capacity }
      : { min: 2, max: halfCount },
  );
}

function isClass({ startTimes }: Service): boolean {
  return startTimes.length > 0;
}

function generateScenario(): Scenario & Pick<BookingPlan, 'note'> {
  const scenario = faker.helpers.weightedArrayElement(SCENARIOS);
  const hasNote =
    scenario.source === 'customer' && faker.datatype.boolean(NOTE_PROBABILITY);
  return {
    ...scenario,
    note: hasNote ? faker.helpers.arrayElement(NOTES) : '',
  };
}

function generateAppointments(
  salon: Salon,
  date: string,
  scriptedPlans: BookingPlan[],
): Appointment[] {
  const scripted = scriptedPlans.filter((plan) => plan.date === date);
  const generated = listClasses(salon, date);
  for (const teamMember of salon.team) {
    for (const service of pickServices(salon, teamMember, date)) {
      const request = { service, teamMember, date };
      const starts = listFreeStarts(salon, request, [
        ...scripted,
        ...generated,
      ]);
      if (starts.length === 0) continue;
      const startMs = Date.parse(faker.helpers.arrayElement(starts));
      generated.push({ ...request, startMs });
    }
  }
  return generated;
}

function listClasses(salon: Salon, date: string): Appointment[] {
  return salon.services.filter(isClass).flatMap((service) =>
    salon.team
      .filter(({ staffId }) => service.staffIds.includes(staffId))
      .flatMap((teamMember) => {
        const request = { service, teamMember, date };
        return listFreeStarts(salon, request, []).map((startAt) => ({
          ...request,
          startMs: Date.parse(startAt),
        }));
      }),
  );
}

function pickServices(
  { services, today }: Salon,
  { staffId }: TeamMember,
  date: string,
): Service[] {
  const offeredServices = services
    .filter((service) => service.active && service.staffIds.includes(staffId))
    .filter((service) => !isClass(service));
  return faker.helpers.multiple(
    () => faker.helpers.arrayElement(offeredServices),
    { count: pickAppointmentCount(date, today) },
  );
}

function listFreeStarts(
  { schedule, nowMs }: Salon,
  { service, teamMember, date }: Omit<Appointment, 'startMs'>,
  appointments: Appointment[],
): string[] {
  const days = listSlots(
    {
      schedule,
      slotStepMin: BOOKING_SETTINGS.slotStepMin,
      service,
      staffIds: [teamMember.staffId],
      partySize: 1,
      bookings: appointments.map(toScheduledBooking),
    },
    { from: date, to: date, bookingWindow: { ...BOOKING_SETTINGS, nowMs } },
  );
  return days.flatMap((day) => day.slots).map((slot) => slot.startAt);
}

/** An appointment keeps its whole time even if it was cancelled, since it held it until then. */
function toScheduledBooking({
  service,
  teamMember,
  startMs,
}: Appointment): ScheduledBooking {
  return {
    staffId: teamMember.staffId,
    serviceId: service.id,
    status: 'confirmed',
    startMs,
    durationMin: service.durationMin,
    bufferMin: service.bufferMin,
    partySize: service.capacity,
  };
}
