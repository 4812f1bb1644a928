import { describe, expect, it } from 'vitest';
import slotCases from '../test/slot-cases.json';
import { createSchedule, listStarts } from '../test/slot-fixtures';
import { listInstantsAround } from '../test/timezone-oracle';
import { assignStaff } from './slots';

function toSlotInput(slotCase) {
  return {
    schedule: createSchedule({
      timezone: slotCase.timezone,
      hours: [
        ...slotCase.shopHours.map((range) => ({ ...range, staffId: null })),
        ...slotCase.staffHours.map((range) => ({ ...range, staffId: 'ana' })),
      ],
      daysOff: slotCase.daysOff.map((dayOff) => ({ ...dayOff, staffId: null })),
    }),
    slotStepMin: slotCase.slotStepMin,
    service: { ...slotCase.service, id: 'yoga', startTimes: [] },
    staffIds: ['ana'],
    partySize: slotCase.partySize,
    bookings: slotCase.bookings.map(({ startAt, sameService, ...booking }) => ({
      ...booking,
      staffId: 'ana',
      serviceId: sameService ? 'yoga' : 'massage',
      startMs: Date.parse(startAt),
    })),
  };
}

const namedCases = slotCases.map((slotCase) => [slotCase.name, slotCase]);

describe.each(namedCases)('%s', (_name, slotCase) => {
  const input = toSlotInput(slotCase);

  it('listSlots offers the expected starts', () => {
    expect(listStarts(input, slotCase.date)).toEqual(slotCase.expectedStarts);
  });

  it('assignStaff accepts the expected starts and no other', () => {
    const acceptedStarts = listInstantsAround(slotCase.date)
      .filter((startMs) => assignStaff(input, startMs) !== null)
      .map((startMs) => new Date(startMs).toISOString());

    expect(acceptedStarts).toEqual(slotCase.expectedStarts);
  });
});
