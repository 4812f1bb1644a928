import { describe, expect, it } from 'vitest';
import {
  createDayOff,
  createSchedule,
  getMondayMs,
  MONDAY,
} from '../test/slot-fixtures';
import {
  findDayOff,
  getShopRanges,
  getWorkingRanges,
  isWithinWorkingHours,
} from './working-hours';

function createRange(staffId, openMin, closeMin, weekday = 1) {
  return { staffId, weekday, openMin, closeMin };
}

/** Mondays, 09:00 to 12:00 and 13:00 to 17:00, stored latest first. */
const SPLIT_HOURS = [createRange(null, 780, 1020), createRange(null, 540, 720)];
const SHOP_RANGES = [
  { openMin: 540, closeMin: 720 },
  { openMin: 780, closeMin: 1020 },
];

describe('findDayOff', () => {
  const dayOff = {
    staffId: 'ana',
    startDate: '2027-06-07',
    endDate: '2027-06-09',
  };

  it.each([
    ['2027-06-06', undefined],
    ['2027-06-07', dayOff],
    ['2027-06-09', dayOff],
    ['2027-06-10', undefined],
  ])('covers startDate to endDate inclusive: %s', (date, expected) => {
    expect(findDayOff([dayOff], 'ana', date)).toBe(expected);
  });

  it.each(['ben', null])('does not match another staffId: %s', (staffId) => {
    expect(findDayOff([dayOff], staffId, MONDAY)).toBeUndefined();
  });
});

describe('getShopRanges', () => {
  it('sorts the ranges by opening time', () => {
    const schedule = createSchedule({ hours: SPLIT_HOURS });

    expect(getShopRanges(schedule, MONDAY)).toEqual(SHOP_RANGES);
  });

  it('ignores personal hours', () => {
    const schedule = createSchedule({ hours: [createRange('ana', 540, 720)] });

    expect(getShopRanges(schedule, MONDAY)).toEqual([]);
  });
});

describe('getWorkingRanges', () => {
  it('follows the shop for someone without personal hours', () => {
    const hours = [...SPLIT_HOURS, createRange('ben', 600, 660)];

    const ranges = getWorkingRanges(createSchedule({ hours }), 'ana', MONDAY);

    expect(ranges).toEqual(SHOP_RANGES);
  });

  it("intersects personal hours with each of the shop's ranges", () => {
    const hours = [
      ...SPLIT_HOURS,
      createRange('ana', 660, 1200),
      createRange('ana', 480, 600),
    ];

    const ranges = getWorkingRanges(createSchedule({ hours }), 'ana', MONDAY);

    expect(ranges).toEqual([
      { openMin: 540, closeMin: 600 },
      { openMin: 660, closeMin: 720 },
      { openMin: 780, closeMin: 1020 },
    ]);
  });

  it.each([
    ['on another weekday', createRange('ana', 540, 720, 2)],
    ["in the shop's break", createRange('ana', 720, 780)],
  ])('is empty when the only personal range lies %s', (_name, range) => {
    const schedule = createSchedule({ hours: [...SPLIT_HOURS, range] });

    expect(getWorkingRanges(schedule, 'ana', MONDAY)).toEqual([]);
  });

  it.each([null, 'ana'])('is empty on a day off with staffId %s', (staffId) => {
    const schedule = createSchedule({
      hours: [...SPLIT_HOURS, createRange('ana', 540, 720)],
      daysOff: [createDayOff(staffId)],
    });

    expect(getWorkingRanges(schedule, 'ana', MONDAY)).toEqual([]);
  });
});

describe('isWithinWorkingHours', () => {
  function createInterval(startTime, endTime) {
    return { startMs: getMondayMs(startTime), endMs: getMondayMs(endTime) };
  }

  it.each([
    ['09:00', '12:00', true],
    ['13:07', '13:52', true],
    ['08:59', '10:00', false],
    ['11:00', '12:01', false],
    ['11:00', '14:00', false],
  ])('judges %s to %s as %s', (startTime, endTime, expected) => {
    const schedule = createSchedule({ hours: SPLIT_HOURS });
    const interval = createInterval(startTime, endTime);

    expect(isWithinWorkingHours(schedule, 'ana', interval)).toBe(expected);
  });

  it.each([
    ['on a day off', { daysOff: [createDayOff('ana')] }],
    [
      'outside personal hours',
      { hours: [...SPLIT_HOURS, createRange('ana', 780, 1020)] },
    ],
    [
      'across two adjacent ranges',
      { hours: [createRange(null, 540, 630), createRange(null, 630, 720)] },
    ],
  ])('reports a conflict for a booking %s', (_name, overrides) => {
    const schedule = createSchedule(overrides);
    const interval = createInterval('10:00', '11:00');

    expect(isWithinWorkingHours(schedule, 'ana', interval)).toBe(false);
  });

  it("reads the hours of the shop's date, not the UTC date", () => {
    const schedule = createSchedule({ timezone: 'Pacific/Auckland' });
    const interval = {
      startMs: Date.parse('2027-06-06T21:00:00.000Z'),
      endMs: Date.parse('2027-06-06T22:00:00.000Z'),
    };

    expect(isWithinWorkingHours(schedule, 'ana', interval)).toBe(true);
  });
});
