import { Formatter } from '@dayline/core';
import { describeClosure } from './closure';

const MONDAY = '2027-06-07';
const shop = { name: 'Juniper Studio', timezone: 'America/New_York' };
const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: false,
  timezone: shop.timezone,
});

function createDayOff(staffId, label) {
  return { staffId, label, startDate: MONDAY, endDate: MONDAY };
}

function describeMonday(fields) {
  const closure = {
    date: MONDAY,
    shop,
    hours: [{ staffId: null, weekday: 1, openMin: 540, closeMin: 1080 }],
    daysOff: [],
    dateHours: [],
    staffMember: { id: 'theo', displayName: 'Theo' },
    ...fields,
  };
  return describeClosure(closure, formatter);
}

it("gives the label of the shop's day off", () => {
  expect(
    describeMonday({ daysOff: [createDayOff(null, 'Team training')] }),
  ).toBe('Juniper Studio is closed for the day (Team training).');
});

it("names the shop's closed weekday before a staff member's day off", () => {
  expect(
    describeMonday({ hours: [], daysOff: [createDayOff('theo', 'Vacation')] }),
  ).toBe('Juniper Studio is closed every Monday.');
});

it("words a staff member's day off that has no label", () => {
  expect(describeMonday({ daysOff: [createDayOff('theo', '')] })).toBe(
    'Theo has the day off.',
  );
});

it('names the weekday on which a staff member does not work', () => {
  expect(describeMonday({})).toBe('Theo is off every Monday.');
});

it('names no weekday for a staff member who is left out of the hours of one date', () => {
  const ranges = [{ openMin: 600, closeMin: 840 }];
  const dateHours = [
    { staffId: null, date: MONDAY, ranges, workingStaffIds: [] },
  ];

  expect(describeMonday({ hours: [], dateHours })).toBe(
    "Theo doesn't work during this day's hours.",
  );
});

it('names nobody for Anyone while the shop is open', () => {
  expect(describeMonday({ staffMember: null })).toBe(
    'Everyone who performs this service is off.',
  );
});
