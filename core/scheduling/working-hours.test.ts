import { describe, expect, it } from 'vitest';
import {
  createDateHours,
  createDayOff,
  createRange,
  createSchedule,
  MONDAY,
  SHOP_HOURS,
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

/** The shop's weekly hours are 540 to 720. */
describe("getWorkingRanges with the shop's date hours", () => {
  const PERSONAL_HOURS = [SHOP_HOURS, createRange('ana', 600, 660)];

  it.each([
    [
      'gives them to someone without personal hours',
      [SHOP_HOURS],
      null,
      [480, 900],
    ],
    ['keeps personal hours within them', PERSONAL_HOURS, null, [600, 660]],
    [
      'gives all of them to a listed person',
      PERSONAL_HOURS,
      ['ana'],
      [480, 900],
    ],
    [
      "keeps an unlisted person on the shop's weekly hours",
      [SHOP_HOURS],
      ['ben'],
      [540, 720],
    ],
    [
      'keeps an unlisted person on their personal hours',
      PERSONAL_HOURS,
      [],
      [600, 660],
    ],
    ['opens a closed weekday for a listed person', [], ['ana'], [480, 900]],
  ])('%s', (_name, hours, workingStaffIds, [openMin, closeMin]) => {
    const dateHours = [createDateHours(null, 480, 900, workingStaffIds)];

    const ranges = getWorkingRanges(
      createSchedule({ hours, dateHours }),
      'ana',
      MONDAY,
    );

    expect(ranges).toEqual([{ openMin, closeMin }]);
  });

  it('leaves an unlisted person off on a closed weekday', () => {
    const dateHours = [createDateHours(null, 480, 900, ['ben'])];

    expect(
      getWorkingRanges(createSchedule({ hours: [], dateHours }), 'ana', MONDAY),
    ).toEqual([]);
  });

  it('shortens the day of an unlisted person', () => {
    const dateHours = [createDateHours(null, 600, 660, ['ben'])];

    expect(
      getWorkingRanges(createSchedule({ dateHours }), 'ana', MONDAY),
    ).toEqual([{ openMin: 600, closeMin: 660 }]);
  });

  it('leaves the same weekday of another week unchanged', () => {
    const schedule = createSchedule({
      dateHours: [createDateHours(null, 480, 900)],
    });

    expect(getWorkingRanges(schedule, 'ana', '2027-06-14')).toEqual([
      { openMin: 540, closeMin: 720 },
    ]);
  });

  it.each([null, 'ana'])('is empty on a day off with staffId %s', (staffId) => {
    const schedule = createSchedule({
      dateHours: [createDateHours(null, 480, 900, ['ana'])],
      daysOff: [createDayOff(staffId)],
    });

    expect(getWorkingRanges(schedule, 'ana', MONDAY)).toEqual([]);
  });
});

describe("getWorkingRanges with a person's date hours", () => {
  const dateHours = [createDateHours('ana', 660, 900)];

  it.each([
    ["keeps them within the shop's hours", { dateHours }, 720],
    [
      'replaces their personal hours',
      { dateHours, hours: [SHOP_HOURS, createRange('ana', 540, 600)] },
      720,
    ],
    [
      'prefers them to workingStaffIds',
      { dateHours: [...dateHours, createDateHours(null, 480, 960, ['ana'])] },
      900,
    ],
  ])('%s', (_name, overrides, closeMin) => {
    expect(getWorkingRanges(createSchedule(overrides), 'ana', MONDAY)).toEqual([
      { openMin: 660, closeMin },
    ]);
  });

  it('is empty on their day off', () => {
    const schedule = createSchedule({
      dateHours,
      daysOff: [createDayOff('ana')],
    });

    expect(getWorkingRanges(schedule, 'ana', MONDAY)).toEqual([]);
  });
});
