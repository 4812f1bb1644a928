import {
  areFiltersEqual,
  DEFAULT_FILTERS,
  REQUEST_FILTERS,
  toBookingQuery,
} from './booking-filters';

const TODAY = '2027-06-07';

it.each([
  ['from-today', { from: TODAY, order: 'asc' }],
  ['today', { from: TODAY, to: TODAY, order: 'asc' }],
  ['next-7-days', { from: TODAY, to: '2027-06-13', order: 'asc' }],
  ['past', { to: '2027-06-06', order: 'desc' }],
  ['all', { order: 'desc' }],
])('converts the preset %s to dates and an order', (dates, expected) => {
  const query = toBookingQuery({ ...DEFAULT_FILTERS, dates }, TODAY);

  expect(query).toEqual({ ...expected, status: [] });
});

it('asks for the requests of every date, earliest first', () => {
  expect(toBookingQuery(REQUEST_FILTERS, TODAY)).toEqual({
    status: ['pending'],
    order: 'asc',
  });
});

it('treats a blank search as no search', () => {
  const filters = { ...DEFAULT_FILTERS, searchText: '  ' };

  expect(areFiltersEqual(filters, DEFAULT_FILTERS)).toBe(true);
});
