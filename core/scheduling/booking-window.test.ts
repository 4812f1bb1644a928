import { describe, expect, it } from 'vitest';
import {
  getWindowPosition,
  isOutsideWindow,
  isWindowEmpty,
} from './booking-window';

/** The 30 days span an offset transition in both New York and Lord Howe. */
const BOOKING_WINDOW = {
  nowMs: Date.parse('2027-03-10T12:00:00.000Z'),
  leadTimeMin: 60,
  advanceDays: 30,
};

const BOUNDARY_CASES = [
  ['2027-03-10T11:59:59.999Z', 'past'],
  ['2027-03-10T12:00:00.000Z', 'too_soon'],
  ['2027-03-10T12:59:59.999Z', 'too_soon'],
  ['2027-03-10T13:00:00.000Z', 'inside'],
  ['2027-04-09T12:00:00.000Z', 'inside'],
  ['2027-04-09T12:00:00.001Z', 'too_far'],
];

describe('getWindowPosition', () => {
  it.each(BOUNDARY_CASES)('classifies %s as %s', (startAt, expected) => {
    const startMs = Date.parse(startAt);

    expect(getWindowPosition(startMs, BOOKING_WINDOW)).toBe(expected);
  });

  it('includes nowMs itself when leadTimeMin is 0', () => {
    const bookingWindow = { ...BOOKING_WINDOW, leadTimeMin: 0 };

    expect(getWindowPosition(bookingWindow.nowMs, bookingWindow)).toBe(
      'inside',
    );
  });
});

describe('isOutsideWindow', () => {
  it('is false only from the lead time to the advance limit', () => {
    const insideStarts = BOUNDARY_CASES.map(([startAt]) => startAt).filter(
      (startAt) => !isOutsideWindow(Date.parse(startAt), BOOKING_WINDOW),
    );

    expect(insideStarts).toEqual([
      '2027-03-10T13:00:00.000Z',
      '2027-04-09T12:00:00.000Z',
    ]);
  });
});

describe('isWindowEmpty', () => {
  it.each([
    [1439, false],
    [1440, true],
    [1441, true],
  ])('for leadTimeMin %i and advanceDays 1 is %s', (leadTimeMin, expected) => {
    expect(isWindowEmpty({ leadTimeMin, advanceDays: 1 })).toBe(expected);
  });
});
