import { Formatter } from '@dayline/core';
import { formatSectionCount, groupByDay } from './day-sections';

const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: false,
  timezone: 'America/New_York',
});

const bookings = [
  { startAt: '2027-06-07T09:00:00-04:00', status: 'confirmed' },
  { startAt: '2027-06-07T23:00:00-04:00', status: 'confirmed' },
  { startAt: '2027-06-08T09:00:00-04:00', status: 'confirmed' },
];

it('groups by the date in the shop’s timezone', () => {
  expect(groupByDay(bookings, false, formatter)).toMatchObject([
    { key: '2027-06-07', data: [bookings[0], bookings[1]] },
    { key: '2027-06-08', data: [bookings[2]] },
  ]);
});

it('gives exact counts when every page is loaded', () => {
  const sections = groupByDay(bookings, false, formatter);

  expect(sections.map(formatSectionCount)).toEqual(['2 bookings', '1 booking']);
});

it('gives the last day’s count as a minimum while there is a next page', () => {
  const sections = groupByDay(bookings, true, formatter);

  expect(sections.map(formatSectionCount)).toEqual([
    '2 bookings',
    '1+ bookings',
  ]);
});

it('counts declined and cancelled bookings apart', () => {
  const data = [
    { status: 'no_show' },
    { status: 'declined' },
    { status: 'cancelled_by_shop' },
  ];

  expect(formatSectionCount({ data, isPartial: false })).toBe(
    '1 booking · 2\u00a0called\u00a0off',
  );
});
