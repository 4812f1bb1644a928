import { clampOffset, scaleZoom } from './zoom';

const PAGE = { width: 400, height: 800 };
const PAGE_CENTER = { x: 200, y: 400 };
/** It fits the page at 400x300. */
const PHOTO = { width: 2000, height: 1500 };
const NO_ZOOM = { scale: 1, x: 0, y: 0 };

describe('scaleZoom', () => {
  it('keeps the part of the photo at the focus in place', () => {
    expect(scaleZoom(NO_ZOOM, 3, { x: 300, y: 350 }, PAGE)).toEqual({
      scale: 3,
      x: -200,
      y: 100,
    });
  });

  it.each([
    { factor: 0.5, expected: 1 },
    { factor: 10, expected: 4 },
  ])(
    'limits a factor of $factor to scale $expected',
    ({ factor, expected }) => {
      expect(scaleZoom(NO_ZOOM, factor, PAGE_CENTER, PAGE).scale).toBe(
        expected,
      );
    },
  );
});

describe('clampOffset', () => {
  it("stops the photo's edge at the page's", () => {
    expect(clampOffset({ scale: 2, x: -500, y: 0 }, PHOTO, PAGE).x).toBe(-200);
  });

  it('centres the photo on an axis where it is smaller than the page', () => {
    expect(clampOffset({ scale: 2, x: 0, y: 90 }, PHOTO, PAGE).y).toBe(0);
  });
});
