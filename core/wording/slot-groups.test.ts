import { expect, it } from 'vitest';
import { groupSlots } from './slot-groups';

/** Daylight saving starts in New York on this date. */
const DATE = '2027-03-14';

function createSlot(time) {
  return { startAt: `${DATE}T${time}:00-04:00` };
}

it("splits a day at noon and 5:00 PM on the shop's wall clock", () => {
  const slots = ['11:55', '12:00', '16:55', '17:00'].map(createSlot);

  expect(groupSlots(slots, DATE, 'America/New_York')).toEqual([
    { title: 'Morning', slots: [slots[0]] },
    { title: 'Afternoon', slots: [slots[1], slots[2]] },
    { title: 'Evening', slots: [slots[3]] },
  ]);
});

it('omits a group that has no slot', () => {
  const slots = [createSlot('23:55')];

  expect(groupSlots(slots, DATE, 'America/New_York')).toEqual([
    { title: 'Evening', slots },
  ]);
});
