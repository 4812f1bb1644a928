import {
  findErrorMessage,
  isWithinRanges,
  listInvalidRanges,
  proposeDay,
  proposeTwoRanges,
  replaceDays,
  selectWeek,
} from './week-ranges';

function createRange(openHour, closeHour, fields = {}) {
  return { openMin: openHour * 60, closeMin: closeHour * 60, ...fields };
}

describe('proposeTwoRanges', () => {
  it('splits a full day at lunch', () => {
    expect(proposeTwoRanges(createRange(9, 18))).toEqual([
      createRange(9, 13),
      createRange(14, 18),
    ]);
  });

  it('adds an afternoon to a morning', () => {
    expect(proposeTwoRanges(createRange(8, 12))).toEqual([
      createRange(8, 12),
      createRange(13, 17),
    ]);
  });

  it('adds an earlier range to one that closes at midnight', () => {
    expect(proposeTwoRanges(createRange(18, 24))).toEqual([
      createRange(13, 17),
      createRange(18, 24),
    ]);
  });

  it('is valid for every range of quarter hours', () => {
    const invalidDays = [];
    for (let openHour = 0; openHour < 24; openHour += 0.25) {
      for (let closeHour = 24; closeHour > openHour; closeHour -= 0.25) {
        const ranges = proposeTwoRanges(createRange(openHour, closeHour));
        const day = replaceDays([], [1], ranges);
        if (findErrorMessage(day)) invalidDays.push(day);
      }
    }

    expect(invalidDays).toEqual([]);
  });
});

describe('proposeDay', () => {
  it('copies the first open day', () => {
    const week = [
      createRange(10, 16, { weekday: 2 }),
      createRange(8, 12, { weekday: 3 }),
    ];

    expect(proposeDay(week)).toMatchObject([createRange(10, 16)]);
  });

  it('is 9 to 6 when every day is closed', () => {
    expect(proposeDay([])).toEqual([createRange(9, 18)]);
  });
});

describe('replaceDays', () => {
  it('sorts by weekday and then by opening time', () => {
    const week = [createRange(9, 18, { weekday: 2 })];

    expect(
      replaceDays(week, [1], [createRange(14, 18), createRange(9, 13)]),
    ).toEqual([
      createRange(9, 13, { weekday: 1 }),
      createRange(14, 18, { weekday: 1 }),
      createRange(9, 18, { weekday: 2 }),
    ]);
  });
});

describe('selectWeek', () => {
  it("leaves personal hours out of the shop's week", () => {
    const hours = [
      createRange(9, 18, { weekday: 1, staffId: null }),
      createRange(10, 14, { weekday: 1, staffId: 'theo' }),
    ];

    expect(selectWeek(hours, null)).toEqual([
      createRange(9, 18, { weekday: 1 }),
    ]);
  });
});

describe('isWithinRanges', () => {
  it('accepts a range across two adjacent outer ranges', () => {
    const outerRanges = [createRange(9, 13), createRange(13, 18)];

    expect(isWithinRanges([createRange(10, 16)], outerRanges)).toBe(true);
  });

  it('rejects a range across a break', () => {
    const outerRanges = [createRange(9, 13), createRange(14, 18)];

    expect(isWithinRanges([createRange(10, 16)], outerRanges)).toBe(false);
  });
});

describe('listInvalidRanges', () => {
  const morning = { openMin: 540, closeMin: 720 };

  it('lists only the range that closes before it opens', () => {
    const reversed = { openMin: 900, closeMin: 780 };

    expect(listInvalidRanges([morning, reversed])).toEqual([reversed]);
  });

  it('lists both ranges of an overlap', () => {
    const ranges = [morning, { openMin: 700, closeMin: 900 }];

    expect(listInvalidRanges(ranges)).toEqual(ranges);
  });
});
