import {
  describeLastVisit,
  describeOverdue,
  formatDaySpan,
} from './visit-labels';

it.each([
  [1, '1 day'],
  [13, '13 days'],
  [14, '2 wk'],
  [33, '5 wk'],
  [87, '12 wk'],
  [88, '3 mo'],
  [714, '23 mo'],
  [715, '2 yr'],
])('words a span of %i days as %s', (dayCount, expected) => {
  expect(formatDaySpan(dayCount, 'short')).toBe(expected);
});

it('spells out the unit in the long style', () => {
  expect(formatDaySpan(35, 'long')).toBe('5 weeks');
});

it.each([
  [0, 'Visited today'],
  [1, 'Visited yesterday'],
  [2, 'Visited 2 days ago'],
])('words a visit %i days ago as %s', (dayCount, expected) => {
  expect(describeLastVisit(dayCount, 'short')).toBe(expected);
});

it('words 0 overdue days as Due now', () => {
  expect(describeOverdue(0, 'short')).toBe('Due now');
});
