import { Formatter } from '@dayline/core';
import { createOpenShop } from '@/test/create-shop';
import { getDayStatus } from './day-status';

const TODAY = '2027-06-07';
const formatter = new Formatter({
  locale: 'en-US',
  uses24HourClock: true,
  timezone: 'UTC',
});

function describeStatus({ hours, daysOff, bookings }, minuteOfDay = 720) {
  const { title, subtitle } = getDayStatus(
    {
      schedule: {
        timezone: 'UTC',
        hours,
        daysOff,
        dateHours: [],
        timeBlocks: [],
      },
      bookings,
    },
    { today: TODAY, minuteOfDay },
    formatter,
  );
  return `${title}: ${subtitle}`;
}

it('gives the closing time on a day with no bookings', () => {
  expect(describeStatus(createOpenShop())).toBe(
    'Your day is free: Open until 18:00',
  );
});

it('reports no more bookings after the last one', () => {
  const shop = createOpenShop();
  shop.addBooking({ startAt: '2027-06-07T09:00:00Z' });

  expect(describeStatus(shop)).toBe('No more bookings: Open until 18:00');
});

it("gives tomorrow's opening time after closing", () => {
  expect(describeStatus(createOpenShop(), 1080)).toBe(
    'Done for today: Opens tomorrow at 09:00',
  );
});

it('gives the first opening after a run of days off', () => {
  const shop = createOpenShop();
  shop.addDayOff({ startDate: TODAY, endDate: '2027-06-09' });

  expect(describeStatus(shop)).toBe('Closed today: Opens Thu, Jun 10 at 09:00');
});

it('does not call a shop with no hours closed', () => {
  const shop = createOpenShop();
  shop.hours = [];

  expect(describeStatus(shop)).toMatch(/^No opening hours yet/);
});
