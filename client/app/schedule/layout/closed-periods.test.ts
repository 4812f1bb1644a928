import { Formatter } from '@dayline/core';
import { listClosedPeriods } from './closed-periods';

const MONDAY = '2027-06-07';
const SHOP_RANGE = { staffId: null, weekday: 1, openMin: 540, closeMin: 1080 };

function listPeriods({ hours = [SHOP_RANGE], daysOff = [], active = true }) {
  return listClosedPeriods({
    schedule: {
      timezone: 'UTC',
      hours,
      daysOff,
      dateHours: [],
      timeBlocks: [],
    },
    member: { id: 'maya', displayName: 'Maya', active },
    date: MONDAY,
    formatter: new Formatter({
      locale: 'en-US',
      uses24HourClock: true,
      timezone: 'UTC',
    }),
  });
}

it("covers the time outside the shop's hours", () => {
  expect(listPeriods({})).toEqual([
    { startMin: 0, endMin: 540, label: 'Starts at 09:00' },
    { startMin: 1080, endMin: 1440, label: 'Closed' },
  ]);
});

it('covers the time outside personal hours', () => {
  const hours = [
    SHOP_RANGE,
    { staffId: 'maya', weekday: 1, openMin: 600, closeMin: 720 },
    { staffId: 'maya', weekday: 1, openMin: 780, closeMin: 990 },
  ];

  expect(listPeriods({ hours })).toEqual([
    { startMin: 0, endMin: 600, label: 'Starts at 10:00' },
    { startMin: 720, endMin: 780, label: 'Break' },
    { startMin: 990, endMin: 1440, label: 'Off from 16:30' },
  ]);
});

it('lists nothing for a shop that is open all day', () => {
  const hours = [{ ...SHOP_RANGE, openMin: 0, closeMin: 1440 }];

  expect(listPeriods({ hours })).toEqual([]);
});

it.each([
  [null, 'Closed'],
  ['maya', 'Day off'],
])('labels a day off with staffId %s as %s', (staffId, label) => {
  const daysOff = [{ staffId, startDate: MONDAY, endDate: MONDAY }];

  expect(listPeriods({ daysOff })).toEqual([
    { startMin: 0, endMin: 1440, label },
  ]);
});

it("labels a weekday outside a person's week as Not working", () => {
  const hours = [SHOP_RANGE, { ...SHOP_RANGE, staffId: 'maya', weekday: 2 }];

  expect(listPeriods({ hours })).toMatchObject([{ label: 'Not working' }]);
});

it("covers an inactive person's whole day", () => {
  expect(listPeriods({ active: false })).toEqual([
    { startMin: 0, endMin: 1440, label: 'Unavailable' },
  ]);
});
