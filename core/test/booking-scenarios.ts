/** Random one-day shops and sequences of commands. Every time is a multiple of 5 minutes. */
import fc from 'fast-check';
import { assignStaff } from '../scheduling/slots';
import { listGridInstants } from './slot-oracle';
import { TRANSITION_DAYS } from './timezone-oracle';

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

function createServiceArbitrary(id) {
  return fc.record({
    id: fc.constant(id),
    durationMin: createMinutesArbitrary(5, 90),
    bufferMin: createMinutesArbitrary(0, 30),
    capacity: fc.integer({ min: 1, max: 5 }),
    startTimes: fc.constant([]),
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
  staffId: fc.option(fc.constantFrom(...STAFF_IDS), { freq: 2 }),
  partySize: fc.constantFrom(1, 1, 1, 2, 3),
  gridIndex: fc.nat(),
  gridOffsetMin: fc.oneof(
    { arbitrary: fc.constant(0), weight: 9 },
    { arbitrary: createMinutesArbitrary(-60, 60), weight: 1 },
  ),
});

export const scenarioArbitrary = fc.record({
  day: fc.constantFrom(...REGULAR_DAYS, ...TRANSITION_DAYS),
  /** Moves all ranges to the start or the end of the date, where transitions are. */
  hoursOffsetMin: fc.constantFrom(0, 0, 1020),
  shopRanges: rangesArbitrary,
  personalRanges: rangesArbitrary,
  absentStaffIds: fc.subarray(STAFF_IDS, { maxLength: 1 }),
  slotStepMin: fc.constantFrom(5, 10, 15, 30, 60),
  services: fc.tuple(...SERVICE_IDS.map(createServiceArbitrary)),
  commands: fc.array(commandArbitrary, { maxLength: 60, size: 'max' }),
});

/**
 * Applies each command that `assignStaff` accepts. Returns one attempt per
 * create or reschedule, with the bookings that exist after it.
 */
export function runScenario(scenario) {
  const { day, services, slotStepMin } = scenario;
  const schedule = createSchedule(scenario);
  const grid = listGridInstants({ schedule, slotStepMin }, day.date);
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
    const startMs =
      grid[command.gridIndex % grid.length] + command.gridOffsetMin * 60_000;
    const staffId = assignStaff(input, startMs);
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

function createSchedule(scenario) {
  const { timezone, date } = scenario.day;
  const createHours = (staffId, ranges) =>
    ranges.map(({ openMin, closeMin }) => ({
      staffId,
      weekday: new Date(date).getUTCDay(),
      openMin: openMin + scenario.hoursOffsetMin,
      closeMin: closeMin + scenario.hoursOffsetMin,
    }));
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
    dateHours: [],
    timeBlocks: [],
  };
}
