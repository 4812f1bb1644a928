/** Random one-day shops and sequences of commands. Every time is a multiple of 5 minutes. */
import fc from 'fast-check';
import { assignStaff, assignStaffAtAnyTime } from '../scheduling/slots';
import { addDays } from '../time/calendar-date';
import { listStartInstants } from './slot-oracle';
import { findFirstInstant, TRANSITION_DAYS } from './timezone-oracle';

const STAFF_IDS = ['ana', 'ben', 'cleo'];
const SERVICE_IDS = ['haircut', 'massage', 'yoga'];
const REGULAR_DAYS = [
  { timezone: 'UTC', date: '2027-06-07' },
  { timezone: 'Asia/Kathmandu', date: '2028-02-29' },
  { timezone: 'Pacific/Kiritimati', date: '2027-01-01' },
  { timezone: 'Pacific/Pago_Pago', date: '2027-12-31' },
];

function createMinutesArbitrary(min, max) {
  return fc.integer({ min: min / 5, max: max / 5 }).map((count) => count * 5);
}

/** One or two ranges within 420 minutes, so that bookings compete for them. */
const rangesArbitrary = fc
  .tuple(
    createMinutesArbitrary(0, 90),
    createMinutesArbitrary(120, 240),
    fc.option(createMinutesArbitrary(0, 60), { freq: 2 }),
    createMinutesArbitrary(330, 420),
  )
  .map(([openMin, breakStartMin, breakMin, closeMin]) =>
    breakMin === null
      ? [{ openMin, closeMin }]
      : [
          { openMin, closeMin: breakStartMin },
          { openMin: breakStartMin + breakMin, closeMin },
        ],
  );

const staffIdArbitrary = fc.constantFrom(...STAFF_IDS);

/** A row of the next date must have no effect. */
const dayOffsetArbitrary = fc.constantFrom(0, 0, 0, 1);

const dateHoursArbitrary = fc.tuple(
  createDateHoursArbitrary(
    fc.constant(null),
    fc.option(fc.subarray(STAFF_IDS), { freq: 3 }),
  ),
  createDateHoursArbitrary(staffIdArbitrary, fc.constant(null)),
);

function createDateHoursArbitrary(staffId, workingStaffIds) {
  const row = { staffId, workingStaffIds, dayOffset: dayOffsetArbitrary };
  return fc.option(fc.record({ ...row, ranges: rangesArbitrary }), { freq: 3 });
}

/** It can overlap another, and begin on the previous date. */
const timeBlockArbitrary = fc.record({
  staffId: staffIdArbitrary,
  startMin: createMinutesArbitrary(-60, 420),
  lengthMin: createMinutesArbitrary(5, 120),
});

const startTimeArbitrary = fc.record({
  staffId: staffIdArbitrary,
  dayOffset: dayOffsetArbitrary,
  /** Coarse, so that two teachers often share a start. */
  startMin: fc.integer({ min: 0, max: 8 }).map((count) => count * 45),
});

function createServiceArbitrary(id) {
  return fc.record({
    id: fc.constant(id),
    durationMin: createMinutesArbitrary(5, 90),
    bufferMin: createMinutesArbitrary(0, 30),
    capacity: fc.integer({ min: 1, max: 5 }),
    startTimes: fc.array(startTimeArbitrary, {
      maxLength: id === 'yoga' ? 8 : 0,
      size: 'max',
    }),
  });
}

const commandArbitrary = fc.record({
  type: fc.oneof(
    { arbitrary: fc.constant('create'), weight: 6 },
    { arbitrary: fc.constant('reschedule'), weight: 2 },
    { arbitrary: fc.constant('cancel'), weight: 1 },
  ),
  bookingIndex: fc.nat(),
  serviceId: fc.constantFrom(...SERVICE_IDS),
  /** Null is Anyone. */
  staffId: fc.option(staffIdArbitrary, { freq: 2 }),
  overrideHours: fc.constantFrom(false, false, false, true),
  partySize: fc.constantFrom(1, 1, 1, 2, 3),
  startIndex: fc.nat(),
  startOffsetMin: fc.oneof(
    { arbitrary: fc.constant(0), weight: 4 },
    { arbitrary: createMinutesArbitrary(-90, 90), weight: 1 },
  ),
});

export const scenarioArbitrary = fc.record({
  day: fc.constantFrom(...REGULAR_DAYS, ...TRANSITION_DAYS),
  /** Moves all ranges to the start or the end of the date, where transitions are. */
  hoursOffsetMin: fc.constantFrom(0, 0, 1020),
  shopRanges: rangesArbitrary,
  personalRanges: rangesArbitrary,
  absentStaffIds: fc.subarray(STAFF_IDS, { maxLength: 1 }),
  dateHours: dateHoursArbitrary,
  timeBlocks: fc.array(timeBlockArbitrary, { maxLength: 4 }),
  slotStepMin: fc.constantFrom(5, 10, 15, 30, 60),
  services: fc.tuple(...SERVICE_IDS.map(createServiceArbitrary)),
  commands: fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
});

/**
 * Applies each command that the slot rule accepts. Returns one attempt per
 * create or reschedule, with the bookings that exist after it.
 */
export function runScenario(scenario) {
  const { day, slotStepMin } = scenario;
  const services = createServices(scenario);
  const schedule = createSchedule(scenario);
  const startsByService = new Map(
    services.map((service) => [
      service,
      listStartInstants({ schedule, slotStepMin, service }, day.date),
    ]),
  );
  const attempts = [];
  let bookings = [];

  for (const command of scenario.commands) {
    const target = findTarget(bookings, command);
    if (command.type !== 'create' && !target) continue;
    const otherBookings = bookings.filter((booking) => booking !== target);
    if (command.type === 'cancel') {
      bookings = [...otherBookings, { ...target, status: 'cancelled_by_shop' }];
      continue;
    }

    const service = services.find(({ id }) => id === command.serviceId);
    const { partySize } = target ?? command;
    const input = {
      schedule,
      slotStepMin,
      service,
      staffIds: command.staffId === null ? STAFF_IDS : [command.staffId],
      partySize,
      bookings: otherBookings,
    };
    const starts = startsByService.get(service);
    if (starts.length === 0) continue;
    const startMs =
      starts[command.startIndex % starts.length] +
      command.startOffsetMin * 60_000;
    const assign = command.overrideHours ? assignStaffAtAnyTime : assignStaff;
    const staffId = assign(input, startMs);
    const isAccepted = staffId !== null;
    if (isAccepted) {
      bookings = [...otherBookings, createBooking(input, staffId, startMs)];
    }
    attempts.push({ command, input, startMs, staffId, isAccepted, bookings });
  }
  return attempts;
}

function findTarget(bookings, { type, bookingIndex }) {
  if (type === 'create') return undefined;
  const active = bookings.filter(({ status }) => status === 'confirmed');
  return active[bookingIndex % active.length];
}

function createBooking({ service, partySize }, staffId, startMs) {
  const { id: serviceId, durationMin, bufferMin } = service;
  return {
    staffId,
    serviceId,
    status: 'confirmed',
    startMs,
    durationMin,
    bufferMin,
    partySize,
  };
}

function createServices({ day, hoursOffsetMin, services }) {
  const weekday = new Date(day.date).getUTCDay();
  return services.map((service) => ({
    ...service,
    startTimes: service.startTimes.map(({ staffId, dayOffset, startMin }) => ({
      staffId,
      weekday: (weekday + dayOffset) % 7,
      startMin: startMin + hoursOffsetMin,
    })),
  }));
}

function createSchedule(scenario) {
  const { day, hoursOffsetMin } = scenario;
  const { timezone, date } = day;
  const shiftRange = ({ openMin, closeMin }) => ({
    openMin: openMin + hoursOffsetMin,
    closeMin: closeMin + hoursOffsetMin,
  });
  const createHours = (staffId, ranges) =>
    ranges.map((range) => ({
      ...shiftRange(range),
      staffId,
      weekday: new Date(date).getUTCDay(),
    }));
  const firstMs = findFirstInstant(timezone, date, hoursOffsetMin).instantMs;
  return {
    timezone,
    hours: [
      ...createHours(null, scenario.shopRanges),
      ...createHours('ben', scenario.personalRanges),
    ],
    daysOff: scenario.absentStaffIds.map((staffId) => ({
      staffId,
      startDate: date,
      endDate: date,
    })),
    dateHours: scenario.dateHours
      .filter(Boolean)
      .map(({ dayOffset, ...row }) => ({
        ...row,
        date: addDays(date, dayOffset),
        ranges: row.ranges.map(shiftRange),
      })),
    timeBlocks: scenario.timeBlocks.map(({ staffId, startMin, lengthMin }) => ({
      staffId,
      startMs: firstMs + startMin * 60_000,
      endMs: firstMs + (startMin + lengthMin) * 60_000,
    })),
  };
}
