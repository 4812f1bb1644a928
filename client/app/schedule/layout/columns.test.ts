import { getColumnTitle, getColumnWidth, listColumnStaff } from './columns';

describe('listColumnStaff', () => {
  const maya = { id: 'maya', displayName: 'Maya', active: true };
  const inactiveTheo = {
    id: 'theo',
    displayName: 'Theo',
    photoId: 'portrait',
    active: false,
  };
  const bookings = [{ staffId: 'theo', staffName: 'Theo' }];

  it('omits an inactive person with no bookings', () => {
    expect(listColumnStaff([maya, inactiveTheo], [])).toEqual([maya]);
  });

  it('includes an inactive person with a booking', () => {
    expect(listColumnStaff([inactiveTheo], bookings)).toEqual([inactiveTheo]);
  });

  it("takes a deleted person's name from their booking", () => {
    expect(listColumnStaff([maya], bookings)).toEqual([
      maya,
      { ...inactiveTheo, photoId: null },
    ]);
  });
});

describe('getColumnTitle', () => {
  it.each([
    [
      'the first name in a narrow column',
      110,
      ['Alex Moreno', 'Theo Park'],
      'Alex',
    ],
    [
      'the full name in a wide column',
      170,
      ['Alex Moreno', 'Theo Park'],
      'Alex Moreno',
    ],
    [
      'the full name for a shared first name',
      110,
      ['Chair 1', 'Chair 2'],
      'Chair 1',
    ],
    ['the full name after a title', 110, ['Dr. Lee'], 'Dr. Lee'],
  ])('returns %s', (_name, width, names, expectedTitle) => {
    const columns = names.map((name) => ({
      member: { id: name, displayName: name },
      width,
    }));

    expect(getColumnTitle(columns[0], columns)).toBe(expectedTitle);
  });
});

describe('getColumnWidth', () => {
  const input = { kind: 'day', viewportWidth: 336, laneCount: 1 };

  it('divides the viewport among columns that fit', () => {
    expect(getColumnWidth({ ...input, columnCount: 2 })).toBe(168);
  });

  it('leaves part of the next column visible when they do not fit', () => {
    expect(getColumnWidth({ ...input, columnCount: 12 })).toBe(105);
  });

  it('fits seven days on a phone', () => {
    expect(getColumnWidth({ ...input, kind: 'week', columnCount: 7 })).toBe(48);
  });

  it('widens a column for its lanes', () => {
    expect(getColumnWidth({ ...input, columnCount: 3, laneCount: 3 })).toBe(
      282,
    );
  });
});
