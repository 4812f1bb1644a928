import { createOpenShop } from '@/test/create-shop';
import {
  createPlacement,
  formatter,
  getWalkInAvailability,
  normalizeSpaces,
  toTodayInstant,
} from '@/test/screens/placement';
import {
  describeObstacle,
  describeServiceAvailability,
  describeStaffAvailability,
} from './wording';

it.each([
  ['09:30', 'confirmed', "This doesn't fit before their 10:00 AM booking."],
  ['10:30', 'confirmed', "They're with another customer now."],
  [
    '10:30',
    'completed',
    'They finished early, but a completed booking keeps its time.',
  ],
  ['11:05', 'completed', 'Their clean-up time is still running.'],
])('explains the wait at %s for a %s booking', (time, status, expectedText) => {
  const shop = createOpenShop({ bufferMin: 15 });
  shop.addBooking({ startAt: toTodayInstant('10:00'), status });

  const text = describeObstacle(
    createPlacement(shop, time),
    shop.bookings,
    formatter,
  );

  expect(normalizeSpaces(text)).toBe(expectedText);
});

it.each([
  ['11:30', 'Lunch at 12:00 PM'],
  ['12:10', 'Lunch until 12:30 PM'],
  ['17:30', 'Outside hours'],
])('says why a person is away at %s', (time, expectedText) => {
  const shop = createOpenShop();
  shop.addTimeBlock({
    startAt: toTodayInstant('12:00'),
    endAt: toTodayInstant('12:30'),
  });
  const [maya] = getWalkInAvailability(shop, time).staff;

  const text = describeStaffAvailability(maya, shop.getSchedule(), formatter);

  expect(normalizeSpaces(text)).toBe(expectedText);
});

it.each([
  ['09:00', 'Maya is free'],
  ['10:30', 'Free at 11:00 AM'],
  ['12:10', 'Nobody is free'],
  ['17:00', 'Maya is free'],
  ['17:30', 'Runs past closing'],
  ['18:00', 'Shop is closed'],
  ['08:00', 'Shop is closed'],
])('sums up a service at %s', (time, expectedText) => {
  const shop = createOpenShop();
  shop.addBooking({ startAt: toTodayInstant('10:00') });
  shop.addTimeBlock({
    startAt: toTodayInstant('12:00'),
    endAt: toTodayInstant('12:30'),
  });

  const text = describeServiceAvailability(
    getWalkInAvailability(shop, time),
    formatter,
  );

  expect(normalizeSpaces(text)).toBe(expectedText);
});
