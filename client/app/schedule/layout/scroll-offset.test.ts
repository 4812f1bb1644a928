import { convertScrollOffset, getNowScrollOffset } from './scroll-offset';

const HOURS = [{ top: 0 }, { top: 90 }, { top: 180 }, { top: 700 }];
const LAYOUT = { hours: HOURS, viewportHeight: 400 };

it('stays at the top early in the day', () => {
  expect(getNowScrollOffset(30, LAYOUT)).toBe(0);
});

it('starts at an hour line shortly before the current time', () => {
  expect(getNowScrollOffset(200, LAYOUT)).toBe(90);
});

it('keeps the current time in view inside a stretched hour', () => {
  expect(getNowScrollOffset(660, LAYOUT)).toBe(500);
});

it('keeps what lies above contentBottom in view', () => {
  expect(getNowScrollOffset(700, { ...LAYOUT, contentBottom: 400 })).toBe(90);
});

describe('convertScrollOffset', () => {
  function listHours(firstHour, hourHeight = 90) {
    return [0, 1, 2, 3].map((index) => ({
      hour: firstHour + index,
      top: index * hourHeight,
    }));
  }

  it('keeps the time on an axis that starts earlier', () => {
    expect(convertScrollOffset(100, listHours(9), listHours(8))).toBe(190);
  });

  it('keeps the time on an axis that is stretched less', () => {
    expect(convertScrollOffset(200, listHours(9, 400), listHours(9))).toBe(45);
  });

  it('gives the top of an axis that starts after the time', () => {
    expect(convertScrollOffset(100, listHours(9), listHours(12))).toBe(0);
  });
});
