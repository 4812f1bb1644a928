import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { runScenario, scenarioArbitrary } from '../test/booking-scenarios';
import { getSlotDay, listStarts } from '../test/slot-fixtures';
import {
  countSeats,
  groupConcurrentBookings,
  isWorking,
  listExpectedCauses,
  listExpectedSlots,
  listTicks,
  sumPartySizes,
} from '../test/slot-oracle';
import { listInstantsAround, readWallClock } from '../test/timezone-oracle';
import { getOccupiedInterval } from './capacity';
import {
  CONFLICT_CAUSES,
  listConflictCauses,
  listConflicts,
} from './conflicts';
import { assignStaff, assignStaffAtAnyTime } from './slots';

const RUN_OPTIONS = { seed: 20270607, numRuns: 180 };

function assertEachAttempt(assertAttempt) {
  fc.assert(
    fc.property(scenarioArbitrary, (scenario) => {
      for (const attempt of runScenario(scenario)) {
        assertAttempt(attempt, scenario);
      }
    }),
    RUN_OPTIONS,
  );
}

function getDate({ input, startMs }) {
  return readWallClock(startMs, input.schedule.timezone).date;
}

function listCauses({ input, staffId, startMs }) {
  const interval = getOccupiedInterval(startMs, input.service);
  return listConflictCauses(input.schedule, staffId, interval);
}

describe('a sequence of creates, reschedules, overrides and cancellations', () => {
  it('never exceeds the capacity of a service', () => {
    assertEachAttempt(({ bookings }, { services }) => {
      const overbooked = groupConcurrentBookings(bookings).filter((group) => {
        const service = services.find(({ id }) => id === group[0].serviceId);
        return sumPartySizes(group) > service.capacity;
      });

      expect(overbooked).toEqual([]);
    });
  });

  it('never gives one person two services at once', () => {
    assertEachAttempt(({ bookings }) => {
      const mixedGroups = groupConcurrentBookings(bookings).filter((group) =>
        group.some(({ serviceId }) => serviceId !== group[0].serviceId),
      );

      expect(mixedGroups).toEqual([]);
    });
  });

  it('never assigns a person outside their working time without an override', () => {
    assertEachAttempt(({ input, startMs }, { day }) => {
      const staffId = assignStaff(input, startMs);
      if (staffId === null) return;
      const ticks = listTicks(startMs, input.service);

      expect(isWorking(input.schedule, staffId, day.date, ticks)).toBe(true);
    });
  });

  it('lists the starts and seats that brute force finds', () => {
    assertEachAttempt(({ input }, { day }) => {
      expect(getSlotDay(input, day.date).slots).toMatchObject(
        listExpectedSlots(input, day.date),
      );
    });
  });

  it('accepts a request exactly when its start is listed', () => {
    assertEachAttempt(({ input, startMs }, { day }) => {
      const isAccepted = assignStaff(input, startMs) !== null;
      const listedInstants = listStarts(input, day.date).map(Date.parse);

      expect(isAccepted).toBe(listedInstants.includes(startMs));
    });
  });

  it('ends with a day whose listed starts can all be saved, and no other', () => {
    fc.assert(
      fc.property(scenarioArbitrary, (scenario) => {
        const { timezone, date } = scenario.day;
        const lastAttempt = runScenario(scenario).at(-1);
        fc.pre(lastAttempt !== undefined);

        const acceptedStarts = listInstantsAround(date)
          .filter((startMs) => readWallClock(startMs, timezone).date === date)
          .filter((startMs) => assignStaff(lastAttempt.input, startMs) !== null)
          .map((startMs) => new Date(startMs).toISOString());

        expect(acceptedStarts).toEqual(listStarts(lastAttempt.input, date));
      }),
      // Each run calls assignStaff about 300 times.
      { ...RUN_OPTIONS, numRuns: 25 },
    );
  });
});

describe('an override', () => {
  it('is accepted exactly when someone has the seats', () => {
    assertEachAttempt(({ input, startMs }) => {
      const ticks = listTicks(startMs, input.service);
      const hasSeats = input.staffIds.some(
        (staffId) => countSeats(input, staffId, ticks) >= input.partySize,
      );

      expect(assignStaffAtAnyTime(input, startMs) !== null).toBe(hasSeats);
    });
  });

  it('assigns a listed start as the slot rule does', () => {
    assertEachAttempt(({ input, startMs }) => {
      const staffId = assignStaff(input, startMs);
      if (staffId === null) return;

      expect(assignStaffAtAnyTime(input, startMs)).toBe(staffId);
    });
  });
});

describe('an accepted booking', () => {
  it('has the conflict causes that brute force finds', () => {
    assertEachAttempt((attempt) => {
      const { input, staffId, startMs, isAccepted } = attempt;
      if (!isAccepted) return;
      const ticks = listTicks(startMs, input.service);

      expect(listCauses(attempt)).toEqual(
        listExpectedCauses(input.schedule, staffId, getDate(attempt), ticks),
      );
    });
  });

  it('is no conflict once it stores what it overrode', () => {
    assertEachAttempt((attempt) => {
      const { command, input, bookings, isAccepted } = attempt;
      if (!isAccepted) return;
      const overriddenConflicts = command.overrideHours
        ? listCauses(attempt)
        : [];
      const booking = { ...bookings.at(-1), overriddenConflicts };

      expect(listConflicts(input.schedule, [booking])).toEqual([]);
    });
  });

  it('would otherwise be a conflict exactly when its person does not work then', () => {
    assertEachAttempt((attempt) => {
      const { input, staffId, startMs, bookings, isAccepted } = attempt;
      if (!isAccepted) return;
      const ticks = listTicks(startMs, input.service);

      expect(listConflicts(input.schedule, bookings.slice(-1))).toHaveLength(
        isWorking(input.schedule, staffId, getDate(attempt), ticks) ? 0 : 1,
      );
    });
  });
});

/** The properties above would hold vacuously if the scenarios accepted nothing. */
describe('the generated scenarios', () => {
  const attempts = fc
    .sample(scenarioArbitrary, RUN_OPTIONS)
    .flatMap(runScenario);
  const accepted = attempts.filter(({ isAccepted }) => isAccepted);
  const refusedByConflict = attempts.filter(
    ({ command, input, startMs, isAccepted }) =>
      !isAccepted &&
      (command.overrideHours ||
        assignStaff({ ...input, bookings: [] }, startMs) !== null),
  );

  it.each([
    ['creates', ({ command }) => command.type === 'create'],
    ['reschedules', ({ command }) => command.type === 'reschedule'],
    ['requests for Anyone', ({ command }) => command.staffId === null],
    ['requests for one person', ({ command }) => command.staffId !== null],
    ['overrides', ({ command }) => command.overrideHours],
    ['classes', ({ input }) => input.service.startTimes.length > 0],
    ['parties', ({ input }) => input.partySize > 1],
    ['services with a buffer', ({ input }) => input.service.bufferMin > 0],
    [
      'requests after a cancellation',
      ({ bookings }) => bookings.some(({ status }) => status !== 'confirmed'),
    ],
  ])('accept many %s and refuse many for a conflict', (_name, isMatch) => {
    expect(accepted.filter(isMatch).length).toBeGreaterThan(200);
    expect(refusedByConflict.filter(isMatch).length).toBeGreaterThan(100);
  });

  it.each(CONFLICT_CAUSES)('often override %s', (cause) => {
    const overrides = accepted.filter((attempt) =>
      listCauses(attempt).includes(cause),
    );

    expect(overrides.length).toBeGreaterThan(20);
  });

  it.each(['dateHours', 'timeBlocks'])('often depend on %s', (field) => {
    const dependentAttempts = attempts.filter(({ input, startMs }) => {
      const schedule = { ...input.schedule, [field]: [] };
      return (
        assignStaff(input, startMs) !==
        assignStaff({ ...input, schedule }, startMs)
      );
    });

    expect(dependentAttempts.length).toBeGreaterThan(100);
  });

  it('accept overrides that cross midnight', () => {
    const crossingAttempts = accepted.filter((attempt) => {
      const lastTickMs = listTicks(attempt.startMs, attempt.input.service).at(
        -1,
      );
      return getDate(attempt) !== getDate({ ...attempt, startMs: lastTickMs });
    });

    expect(crossingAttempts.length).toBeGreaterThan(5);
  });

  it('often share one person between bookings', () => {
    const sharingAttempts = accepted.filter(({ bookings }) =>
      groupConcurrentBookings(bookings).some((group) => group.length > 1),
    );

    expect(sharingAttempts.length).toBeGreaterThan(200);
  });

  it('accept bookings that span an offset transition', () => {
    const spanningAttempts = accepted.filter(({ input, startMs }) => {
      const { durationMin } = input.service;
      const { timezone } = input.schedule;
      const start = readWallClock(startMs, timezone);
      const end = readWallClock(startMs + durationMin * 60_000, timezone);
      return (start.minuteOfDay + durationMin) % 1440 !== end.minuteOfDay;
    });

    expect(spanningAttempts.length).toBeGreaterThan(20);
  });
});
