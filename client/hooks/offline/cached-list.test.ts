import { extendLoadedPages, selectCachedList } from './cached-list';

const MONDAY = '2027-06-07';
const TUESDAY = '2027-06-08';
const ava = createBooking('Ava Chen', MONDAY, {
  customerPhone: '(212) 555-0142',
});
const zoe = createBooking('Zoë Adler', TUESDAY, {
  status: 'pending',
  staffId: 'theo',
});

function createBooking(customerName, date, fields = {}) {
  return {
    id: customerName,
    customerName,
    customerPhone: null,
    startAt: `${date}T14:00:00.000Z`,
    status: 'confirmed',
    staffId: 'maya',
    ...fields,
  };
}

/** Monday was loaded after Tuesday. */
function selectList(query, mondayBookings = [ava]) {
  const days = [
    { bookings: mondayBookings, dataUpdatedAt: 2 },
    { bookings: [zoe], dataUpdatedAt: 1 },
  ];
  return selectCachedList({ today: MONDAY, days }, query, 'US');
}

it.each([
  ['date', { from: TUESDAY }, [zoe]],
  ['status', { status: ['confirmed', 'no_show'] }, [ava]],
  ['staff member', { staffId: 'theo' }, [zoe]],
  ['name, ignoring case and accents', { q: 'ZOE' }, [zoe]],
  ['phone number, ignoring the calling code', { q: '+1 212 555' }, [ava]],
])('filters by %s', (_name, query, expectedBookings) => {
  expect(selectList(query).bookings).toEqual(expectedBookings);
});

it('sorts newest first on request', () => {
  expect(selectList({ order: 'desc' }).bookings).toEqual([zoe, ava]);
});

it('is complete when every requested date is cached', () => {
  expect(selectList({ from: MONDAY, to: TUESDAY }).partialRange).toBeNull();
});

it.each([
  ['has no last date', { from: MONDAY }],
  ['starts earlier', { from: '2027-06-06', to: TUESDAY }],
  ['is for requests, and not all are cached', { status: ['pending'] }],
])('is partial when the query %s', (_name, query) => {
  expect(selectList(query).partialRange).toEqual({ from: MONDAY, to: TUESDAY });
});

it('is as old as its oldest day', () => {
  expect(selectList({}).dataUpdatedAt).toBe(1);
});

it('lists a moved booking once, as last loaded', () => {
  const movedBooking = { ...zoe, startAt: ava.startAt };

  expect(selectList({}, [movedBooking]).bookings).toEqual([movedBooking]);
});

describe('extendLoadedPages', () => {
  function extendPage(bookings, query = { from: MONDAY }) {
    const loadedPages = { bookings, dataUpdatedAt: 3 };
    return extendLoadedPages(loadedPages, selectList(query), query);
  }

  it('keeps the loaded copy of a booking, and appends the later ones', () => {
    const cancelledBooking = { ...ava, status: 'cancelled' };

    expect(extendPage([cancelledBooking]).bookings).toEqual([
      cancelledBooking,
      zoe,
    ]);
  });

  it('does not repeat a booking that moved into the loaded pages', () => {
    const movedBooking = { ...zoe, startAt: ava.startAt };

    expect(extendPage([ava, movedBooking])).toBeUndefined();
  });

  it('leaves no gap after pages that start before the cached days', () => {
    const pastBooking = createBooking('Leo Park', '2027-06-01');

    expect(extendPage([pastBooking], { from: '2027-06-01' })).toBeUndefined();
  });
});
