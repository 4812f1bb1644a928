import { addDays, Formatter, listDates, toTimestamp } from '@dayline/core';
import { createOpenShop } from '@/test/create-shop';
import { listEntries } from '../entries';
import { computeTimelineLayout } from './timeline-layout';

const HOUR_HEIGHT = 80;

/** Lays out one-hour bookings in a shop that is open from 09:00 to 18:00: one date, or the week from it. */
function computeLayout({
  kind = 'day',
  date = '2027-06-07',
  timezone = 'America/New_York',
  shop = createOpenShop(),
  starts = [],
  schedule = {},
  currentHour = null,
  slotStepMin = 15,
}) {
  const formatter = new Formatter({
    locale: 'en-US',
    uses24HourClock: true,
    timezone,
  });
  const allBookings = starts.map((startAt) => shop.addBooking({ startAt }));
  const days = listDates(date, addDays(date, 6)).map((dayDate) => {
    const bookings = allBookings.filter(
      ({ startAt }) => formatter.getDate(startAt) === dayDate,
    );
    return {
      date: dayDate,
      schedule: { ...shop.getSchedule(), timezone, ...schedule },
      staff: shop.staff,
      services: shop.services,
      bookings,
      entries: listEntries(bookings, shop.services),
      continuedEntries: [],
    };
  });
  const layout = computeTimelineLayout({
    view: { kind, day: days[0], days, staffId: shop.staff[0].id },
    currentHour,
    viewportWidth: 300,
    slotStepMin,
    formatter,
  });
  const labels = layout.hours.map(({ label }) => label);
  const blocks = layout.columns.flatMap((column) => column.blocks);
  return {
    ...layout,
    range: [labels[0], labels.at(-1)],
    kinds: blocks.map(({ item }) => item.kind),
    frames: blocks.map(({ frame }) => frame),
    snapTimes: layout.columns[0].snapPoints.map(({ startMs }) =>
      formatter.formatTime(toTimestamp(startMs)),
    ),
  };
}

it('spans from opening to an hour after closing', () => {
  expect(computeLayout({}).range).toEqual(['09:00', '19:00']);
});

it('spans a working day when the shop is closed', () => {
  expect(computeLayout({ schedule: { hours: [] } }).range).toEqual([
    '09:00',
    '17:00',
  ]);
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

it('extends past midnight with a booking', () => {
  const { range } = computeLayout({ starts: ['2027-06-07T23:30:00-04:00'] });

  expect(range).toEqual(['09:00', '01:00']);
});

it('follows the hours of the date', () => {
  const ranges = [{ openMin: 600, closeMin: 1260 }];
  const dateHours = [{ staffId: null, date: '2027-06-07', ranges }];

  expect(computeLayout({ schedule: { dateHours } }).range).toEqual([
    '10:00',
    '22:00',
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
      { hour: 1, top: 0, label: '01:00' },
      { hour: 3, top: HOUR_HEIGHT, label: '03:00' },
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

    expect(hours[0]).toEqual({ hour: 1, top: 0, label: '01:00' });
  });
});

describe('a time block', () => {
  function computeBlockLayout(startAt, endAt) {
    const shop = createOpenShop();
    shop.addTimeBlock({ startAt, endAt });
    return computeLayout({ shop });
  }

  it('is clipped to the axis if it overlaps the opening hours', () => {
    const { frames } = computeBlockLayout(
      '2027-06-06T22:00:00-04:00',
      '2027-06-07T10:00:00-04:00',
    );

    expect(frames).toMatchObject([{ top: 0, height: HOUR_HEIGHT }]);
  });

  it('extends the axis if it lies outside the opening hours', () => {
    const { range } = computeBlockLayout(
      '2027-06-07T07:00:00-04:00',
      '2027-06-07T08:00:00-04:00',
    );

    expect(range).toEqual(['07:00', '19:00']);
  });
});

describe('a timetabled class', () => {
  function createClassShop() {
    const shop = createOpenShop({ capacity: 6 });
    shop.services[0].startTimes = [
      { weekday: 1, startMin: 600, staffId: shop.staff[0].id },
    ];
    return shop;
  }

  it('has a block before anyone books it', () => {
    expect(computeLayout({ shop: createClassShop() }).kinds).toEqual([
      'emptyClass',
    ]);
  });

  it('has one block once it is booked', () => {
    const starts = ['2027-06-07T10:00:00-04:00'];

    expect(computeLayout({ shop: createClassShop(), starts }).kinds).toEqual([
      'entry',
    ]);
  });

  it("has no block on its teacher's day off", () => {
    const shop = createClassShop();
    shop.addDayOff({ startDate: '2027-06-07', staffId: shop.staff[0].id });

    expect(computeLayout({ shop }).kinds).toEqual([]);
  });
});

describe('the snap points', () => {
  it('start anew at each opening', () => {
    const hours = [
      { staffId: null, weekday: 1, openMin: 550, closeMin: 580 },
      { staffId: null, weekday: 1, openMin: 600, closeMin: 660 },
    ];

    const { snapTimes } = computeLayout({
      schedule: { hours },
      slotStepMin: 30,
    });

    expect(snapTimes.slice(0, 4)).toEqual(['09:10', '09:40', '10:00', '10:30']);
  });

  it('halve an hourly grid', () => {
    expect(computeLayout({ slotStepMin: 60 }).snapTimes[1]).toBe('09:30');
  });

  it('continue after closing', () => {
    expect(computeLayout({}).snapTimes.at(-1)).toBe('18:45');
  });
});

describe('a week', () => {
  it.each([
    ['2027-03-13', '10:00:00-05:00', '2027-03-14T10:00:00-04:00'],
    ['2027-11-06', '10:00:00-04:00', '2027-11-07T10:00:00-05:00'],
  ])(
    'keeps 10:00 level when the clocks change after %s',
    (date, time, next) => {
      const starts = [`${date}T${time}`, next];

      const { frames } = computeLayout({ kind: 'week', date, starts });

      expect(frames).toMatchObject([
        { top: HOUR_HEIGHT },
        { top: HOUR_HEIGHT },
      ]);
    },
  );

  it('gives a height to a booking that ends in the repeated hour', () => {
    const { frames } = computeLayout({
      kind: 'week',
      date: '2027-11-07',
      starts: ['2027-11-07T01:30:00-04:00'],
    });

    expect(frames).toMatchObject([{ height: HOUR_HEIGHT }]);
  });

  it('offers no start in the skipped hour', () => {
    const { snapTimes } = computeLayout({
      kind: 'week',
      date: '2027-03-14',
      currentHour: 1,
    });

    expect(snapTimes.slice(3, 5)).toEqual(['01:45', '03:00']);
  });
});
