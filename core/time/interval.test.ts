import { describe, expect, it } from 'vitest';
import {
  containsInterval,
  overlapsInterval,
  subtractIntervals,
} from './interval';

const INTERVAL = { startMs: 10, endMs: 20 };

describe('overlapsInterval with [10, 20)', () => {
  it.each([
    [0, 10, false],
    [0, 11, true],
    [12, 18, true],
    [0, 30, true],
    [19, 30, true],
    [20, 30, false],
  ])('judges [%i, %i) as %s', (startMs, endMs, expected) => {
    expect(overlapsInterval(INTERVAL, { startMs, endMs })).toBe(expected);
  });
});

describe('containsInterval with the outer interval [10, 20)', () => {
  it.each([
    [10, 20, true],
    [12, 18, true],
    [9, 20, false],
    [10, 21, false],
  ])('judges [%i, %i) as %s', (startMs, endMs, expected) => {
    expect(containsInterval(INTERVAL, { startMs, endMs })).toBe(expected);
  });
});

describe('subtractIntervals', () => {
  const toIntervals = (pairs) =>
    pairs.map(([startMs, endMs]) => ({ startMs, endMs }));

  // prettier-ignore
  it.each([
    ['keeps an interval that gaps only touch', [[0, 10], [20, 30]], [[10, 20]]],
    ['splits it around a gap', [[12, 15]], [[10, 12], [15, 20]]],
    ['trims its ends', [[5, 12], [18, 25]], [[12, 18]]],
    ['leaves no empty part', [[10, 20]], []],
    ['accepts overlapping gaps in any order', [[14, 18], [12, 16]], [[10, 12], [18, 20]]],
  ])('%s', (_name, gaps, expected) => {
    expect(subtractIntervals([INTERVAL], toIntervals(gaps))).toEqual(toIntervals(expected));
  });

  it('subtracts one gap from each interval that it overlaps', () => {
    const intervals = [INTERVAL, { startMs: 30, endMs: 40 }];

    expect(subtractIntervals(intervals, [{ startMs: 15, endMs: 35 }])).toEqual([
      { startMs: 10, endMs: 15 },
      { startMs: 35, endMs: 40 },
    ]);
  });
});
