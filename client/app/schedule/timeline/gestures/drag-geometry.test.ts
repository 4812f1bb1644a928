import { getDropTarget, getScrollSpeed } from './drag-geometry';

describe('getDropTarget', () => {
  // The second step is stretched, as by a short booking.
  const snapPoints = [
    { top: 0, startMs: 0 },
    { top: 20, startMs: 15 },
    { top: 150, startMs: 30 },
  ];
  const geometry = {
    columns: [
      { date: '2027-06-07', left: 0, snapPoints },
      { date: '2027-06-07', left: 100, snapPoints },
      { date: '2027-06-08', left: 200, snapPoints },
    ],
  };
  const block = { origin: { columnIndex: 0, top: 8, startMs: 6 } };

  function getTarget(fingerX, blockTop) {
    return getDropTarget(geometry, block, { fingerX, blockTop });
  }

  it('takes the nearest start on a stretched scale', () => {
    expect(getTarget(50, 80).startMs).toBe(15);
  });

  it.each([
    [-30, 0],
    [150, 1],
    [900, 2],
  ])('takes for fingerX %i the column %i', (fingerX, expected) => {
    expect(getTarget(fingerX, 0).columnIndex).toBe(expected);
  });

  it("keeps a start off the grid in a colleague's column", () => {
    expect(getTarget(150, 8).startMs).toBe(6);
  });

  it('snaps a start off the grid on another date', () => {
    expect(getTarget(250, 8).startMs).toBe(0);
  });
});

describe('getScrollSpeed', () => {
  it('is zero away from the edges', () => {
    expect(getScrollSpeed(200, 100, 400)).toBe(0);
  });

  it('is zero for a block that was only lifted near an edge', () => {
    expect(getScrollSpeed(390, 2, 400)).toBe(0);
  });

  it('is negative near the start', () => {
    expect(getScrollSpeed(10, -100, 400)).toBeLessThan(0);
  });

  it('grows towards the end', () => {
    expect(getScrollSpeed(395, 100, 400)).toBeGreaterThan(
      getScrollSpeed(360, 100, 400),
    );
  });
});
