import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  createBooking,
  createDayOff,
  createRange,
  createSchedule,
  getMondayMs,
  SHOP_HOURS,
} from '../test/slot-fixtures';
import { MS_PER_MINUTE, toTimestamp } from '../time/calendar-date';
import {
  listCoverGroups,
  listCoverOptions,
  proposeCover,
  requireValidCover,
} from './cover';

const STAFF_IDS = ['absent', 'ana', 'ben'];
const CUT = { id: 'cut', capacity: 1, staffIds: STAFF_IDS };
const YOGA = { id: 'yoga', capacity: 3, staffIds: STAFF_IDS };

function createInput(overrides = {}) {
  return {
    schedule: createSchedule(),
    services: [CUT, YOGA],
    staff: STAFF_IDS.map((id) => ({ id, active: true })),
    bookings: [],
    ...overrides,
  };
}

function createCut(staffId, time, overrides = {}) {
  return createBooking(staffId, time, { serviceId: 'cut', ...overrides });
}

function toStoredBookings(bookings) {
  return bookings.map((booking, index) => ({
    ...booking,
    id: `booking-${index}`,
    startAt: toTimestamp(booking.startMs),
  }));
}

function toChanges(bookings, staffId) {
  return bookings.map((before) => ({ before, after: { ...before, staffId } }));
}

function listProposedStaffIds(input, ...bookings) {
  const groups = listCoverGroups(input, toStoredBookings(bookings));
  return proposeCover(input, groups).map(({ staffId }) => staffId);
}

describe('proposeCover', () => {
  it.each([
    ['has a booking', { bookings: [createCut('ana', '10:30')] }],
    [
      'has a booking during the buffer',
      { bookings: [createCut('ana', '11:00', { durationMin: 5 })] },
    ],
    [
      'has a day off',
      { schedule: createSchedule({ daysOff: [createDayOff('ana')] }) },
    ],
    [
      'leaves before the buffer ends',
      {
        schedule: createSchedule({
          hours: [SHOP_HOURS, createRange('ana', 540, 660)],
        }),
      },
    ],
    [
      'has a time block',
      {
        schedule: createSchedule({
          timeBlocks: [
            {
              staffId: 'ana',
              startMs: getMondayMs('10:45'),
              endMs: getMondayMs('11:00'),
            },
          ],
        }),
      },
    ],
    ['is inactive', { staff: [{ id: 'ana', active: false }] }],
    [
      'does not perform the service',
      { services: [{ ...CUT, staffIds: ['absent'] }] },
    ],
  ])('proposes nobody when the only colleague %s', (_, overrides) => {
    const services = [{ ...CUT, staffIds: ['absent', 'ana'] }];
    const input = createInput({ services, ...overrides });
    const booking = createCut('absent', '10:00', { bufferMin: 15 });

    expect(listProposedStaffIds(input, booking)).toEqual([null]);
  });

  it('covers a start off the grid', () => {
    expect(
      listProposedStaffIds(createInput(), createCut('absent', '09:05')),
    ).toEqual(['ana']);
  });

  it('covers a deactivated service', () => {
    const input = createInput({ services: [{ ...CUT, active: false }] });

    expect(listProposedStaffIds(input, createCut('absent', '09:00'))).toEqual([
      'ana',
    ]);
  });

  it('spreads the bookings of a day by booked minutes', () => {
    const bookings = ['09:00', '10:00', '11:00'].map((time) =>
      createCut('absent', time),
    );

    expect(listProposedStaffIds(createInput(), ...bookings)).toEqual([
      'ana',
      'ben',
      'ana',
    ]);
  });

  it('gives a class to one colleague', () => {
    const attendee = createBooking('absent', '09:00');

    expect(listProposedStaffIds(createInput(), attendee, attendee)).toEqual([
      'ana',
      'ana',
    ]);
  });

  it('leaves a class uncovered when no colleague has seats for all of it', () => {
    const input = createInput({
      bookings: ['ana', 'ben'].map((staffId) =>
        createBooking(staffId, '09:00', { partySize: 2 }),
      ),
    });
    const attendee = createBooking('absent', '09:00');

    expect(listProposedStaffIds(input, attendee, attendee)).toEqual([
      null,
      null,
    ]);
  });

  it('joins a class to the same class of a colleague', () => {
    const input = createInput({ bookings: [createBooking('ben', '09:00')] });

    expect(
      listProposedStaffIds(input, createBooking('absent', '09:00')),
    ).toEqual(['ben']);
  });

  it('keeps the only colleague of one booking from another that overlaps it', () => {
    const input = createInput({
      services: [CUT, { ...YOGA, staffIds: ['ana'] }],
    });

    expect(
      listProposedStaffIds(
        input,
        createCut('absent', '09:00'),
        createBooking('absent', '09:30'),
      ),
    ).toEqual(['ben', 'ana']);
  });

  it('gives one colleague staggered bookings that never exceed the capacity', () => {
    const input = createInput({
      services: [{ ...YOGA, capacity: 2, staffIds: ['ana'] }],
    });
    const bookings = ['09:00', '09:30', '10:00'].map((time) =>
      createBooking('absent', time),
    );

    expect(listProposedStaffIds(input, ...bookings)).toEqual([
      'ana',
      'ana',
      'ana',
    ]);
  });
});

describe('two overlapping bookings', () => {
  const bookings = toStoredBookings([
    createCut('absent', '09:00'),
    createCut('absent', '09:30'),
  ]);
  const [first, second] = listCoverGroups(createInput(), bookings);

  it('are not offered the colleague who takes the other', () => {
    const choices = [
      { group: first, staffId: 'ana' },
      { group: second, staffId: 'ben' },
    ];

    expect(listCoverOptions(second, choices)).toEqual(['ben']);
  });

  it('cannot go to one colleague', () => {
    const changes = toChanges(bookings, 'ana');

    expect(() => requireValidCover(createInput(), changes)).toThrow(
      'staffId ana cannot take bookingId booking-1',
    );
  });
});

describe('any proposal', () => {
  function createBookingsArbitrary(staffIds) {
    return fc.array(
      fc.record({
        staffId: fc.constantFrom(...staffIds),
        serviceId: fc.constantFrom('cut', 'yoga'),
        status: fc.constant('confirmed'),
        startMs: fc
          .nat(10)
          .map((step) => getMondayMs('09:00') + step * 15 * MS_PER_MINUTE),
        durationMin: fc.constantFrom(15, 30, 60),
        bufferMin: fc.constantFrom(0, 15),
        partySize: fc.constantFrom(1, 1, 2),
      }),
      { maxLength: 8 },
    );
  }

  const scenarioArbitrary = fc
    .tuple(
      createBookingsArbitrary(['ana', 'ben']),
      createBookingsArbitrary(['absent']),
    )
    .map(([colleagueBookings, absentBookings]) => {
      const input = createInput({ bookings: colleagueBookings });
      const bookings = toStoredBookings(
        absentBookings.sort((first, second) => first.startMs - second.startMs),
      );
      const groups = listCoverGroups(input, bookings);
      const assignments = proposeCover(input, groups);
      const findStaffId = ({ id }) =>
        assignments.find(({ bookingId }) => bookingId === id).staffId;
      const choices = groups.map((group) => ({
        group,
        staffId: findStaffId(group.bookings[0]),
      }));
      const movedBookings = bookings
        .filter(findStaffId)
        .map((booking) => ({ ...booking, staffId: findStaffId(booking) }));
      return { input, choices, movedBookings };
    });

  function isOccupiedAt({ startMs, durationMin, bufferMin }, instantMs) {
    const endMs = startMs + (durationMin + bufferMin) * MS_PER_MINUTE;
    return startMs <= instantMs && instantMs < endMs;
  }

  it('double-books nobody once it is applied', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ input, movedBookings }) => {
        const bookings = [...input.bookings, ...movedBookings];
        for (const moved of movedBookings) {
          const { capacity } = moved.serviceId === 'cut' ? CUT : YOGA;
          for (const { startMs } of bookings) {
            if (!isOccupiedAt(moved, startMs)) continue;
            const concurrent = bookings.filter(
              (other) =>
                other.staffId === moved.staffId && isOccupiedAt(other, startMs),
            );
            expect(
              new Set(concurrent.map(({ serviceId }) => serviceId)).size,
            ).toBe(1);
            expect(
              concurrent.reduce((sum, { partySize }) => sum + partySize, 0),
            ).toBeLessThanOrEqual(capacity);
          }
        }
      }),
    );
  });

  it('passes the check at saving', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ input, choices }) => {
        const changes = choices.flatMap(({ group, staffId }) =>
          staffId ? toChanges(group.bookings, staffId) : [],
        );

        requireValidCover(input, changes);
      }),
    );
  });

  it('leaves uncovered only what no colleague can still take', () => {
    fc.assert(
      fc.property(scenarioArbitrary, ({ choices }) => {
        for (const { group, staffId } of choices) {
          if (!staffId) expect(listCoverOptions(group, choices)).toEqual([]);
        }
      }),
    );
  });
});
