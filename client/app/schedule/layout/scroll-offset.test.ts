import { getNowScrollOffset } from './scroll-offset';

const HOURS = [{ top: 0 }, { top: 90 }, { top: 180 }, { top: 700 }];
const VIEWPORT_HEIGHT = 400;

it('stays at the top early in the day', () => {
  expect(getNowScrollOffset(HOURS, 30, VIEWPORT_HEIGHT)).toBe(0);
});

it('starts at an hour line shortly before the current time', () => {
  expect(getNowScrollOffset(HOURS, 200, VIEWPORT_HEIGHT)).toBe(90);
});

it('keeps the current time in view inside a stretched hour', () => {
  expect(getNowScrollOffset(HOURS, 660, VIEWPORT_HEIGHT)).toBe(500);
});
