import { Formatter } from '@dayline/core';
import { createOpenShop } from '@/test/create-shop';
import { listEntries } from '../entries';
import { computeTimelineLayout } from './timeline-layout';

const HOUR_HEIGHT = 90;

/** Lays out one-hour bookings in a shop that is open from 09:00 to 18:00. */
function computeLayout({
  date = '2027-06-07',
  timezone = 'America/New_York',
  starts = [],
  currentHour = null,
  isClosed = false,
}) {
  const shop = createOpenShop();
  const bookings = starts.map((startAt) => shop.addBooking({ startAt }));
  const layout = computeTimelineLayout({
    day: {
      date,
      schedule: {
        timezone,
        hours: isClosed ? [] : shop.hours,
        daysOff: [],
        dateHours: [],
        timeBlocks: [],
      },
      staff: shop.staff,
      bookings,
      entries: listEntries(bookings, shop.services),
    },
    currentHour,
    viewportWidth: 300,
    formatter: new Formatter({
      locale: 'en-US',
      uses24HourClock: true,
      timezone,
    }),
  });
  const labels = layout.hours.map(({ label }) => label);
  return {
    ...layout,
    range: [labels[0], labels.at(-1)],
    frames: layout.columns[0].entryBlocks.map(({ frame }) => frame),
  };
}

it('spans from opening to an hour after closing', () => {
  expect(computeLayout({}).range).toEqual(['09:00', '19:00']);
});

it('spans a working day when the shop is closed', () => {
  expect(computeLayout({ isClosed: true }).range).toEqual(['09:00', '17:00']);
});

it.each([
  [0, ['00:00', '19:00']],
  [23, ['09:00', '00:00']],
])('extends to currentHour %i', (currentHour, expected) => {
  expect(computeLayout({ currentHour }).range).toEqual(expected);
});

it('extends to a booking before opening', () => {
  const { range } = computeLayout({ starts: ['2027-06-07T06:30:00-04:00'] });

  expect(range).toEqual(['06:00', '19:00']);
});

it('ends with a booking that ends at midnight', () => {
  const { frames, height } = computeLayout({
    starts: ['2027-06-07T23:00:00-04:00'],
  });

  expect(frames).toMatchObject([
    { top: height - HOUR_HEIGHT, height: HOUR_HEIGHT },
  ]);
});

it('splits the column between overlapping bookings', () => {
  const { frames } = computeLayout({
    starts: ['2027-06-07T10:00:00-04:00', '2027-06-07T10:30:00-04:00'],
  });

  expect(frames).toMatchObject([
    { left: 0, width: 150 },
    { left: 150, width: 150 },
  ]);
});

describe('on a daylight-saving day', () => {
  it('omits the skipped hour', () => {
    const { hours } = computeLayout({ date: '2027-03-14', currentHour: 1 });

    expect(hours.slice(0, 2)).toEqual([
      { top: 0, label: '01:00' },
      { top: HOUR_HEIGHT, label: '03:00' },
    ]);
  });

  it('separates bookings in the two occurrences of the repeated hour', () => {
    const { frames } = computeLayout({
      date: '2027-11-07',
      starts: ['2027-11-07T01:00:00-04:00', '2027-11-07T01:00:00-05:00'],
    });

    expect(frames).toMatchObject([
      { top: 0, height: HOUR_HEIGHT },
      { top: HOUR_HEIGHT, height: HOUR_HEIGHT },
    ]);
  });

  it('starts at 01:00 when midnight is skipped', () => {
    const { hours } = computeLayout({
      date: '2027-03-14',
      timezone: 'America/Havana',
      currentHour: 1,
    });

    expect(hours[0]).toEqual({ top: 0, label: '01:00' });
  });
});
