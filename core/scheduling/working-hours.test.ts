import { describe, expect, it } from 'vitest';
import {
  createDayOff,
  createRange,
  createSchedule,
  MONDAY,
} from '../test/slot-fixtures';
import { findDayOff, getShopRanges, getWorkingRanges } from './working-hours';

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
