import { describe, expect, it } from 'vitest';
import { containsInterval, overlapsInterval } from './interval';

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
