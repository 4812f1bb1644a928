import { createOpenShop } from '@/test/create-shop';
import {
  createPlacement,
  formatter,
  normalizeSpaces,
  toTodayInstant,
} from '@/test/screens/placement';
import { describeRefusal } from './refusal';

/** Omar has the service from 11:00 AM to noon. */
function createBookedShop(serviceFields, bookingFields = {}) {
  const shop = createOpenShop(serviceFields);
  shop.addBooking({
    startAt: toTodayInstant('11:00'),
    customerName: 'Omar',
    ...bookingFields,
  });
  return shop;
}

function describeStart(shop, time, partySize = 1) {
  const placement = createPlacement(shop, time, partySize);
  return normalizeSpaces(describeRefusal(placement, shop.bookings, formatter));
}

it.each([
  ['09:45', undefined],
  ['10:00', "Its clean-up time would overlap Omar's 11:00 AM booking."],
  ['10:30', "That overlaps Omar's 11:00 AM booking."],
  ['12:00', "That overlaps the clean-up time after Omar's 11:00 AM booking."],
  ['12:15', undefined],
])('words a start at %s beside a booking with a buffer', (time, expected) => {
  expect(describeStart(createBookedShop({ bufferMin: 15 }), time)).toBe(
    expected,
  );
});

it('names no customer for a walk-in', () => {
  const shop = createBookedShop({}, { customerName: '', isWalkIn: true });

  expect(describeStart(shop, '11:00')).toBe(
    'That overlaps the 11:00 AM booking.',
  );
});

it('ignores a no-show', () => {
  const shop = createBookedShop({}, { status: 'no_show' });

  expect(describeStart(shop, '11:00')).toBeUndefined();
});

it.each([
  [2, undefined],
  [3, 'Yoga has only 1 seat left at that time.'],
  [4, 'Yoga is full at that time.'],
])('words a party of two beside %i of 4 seats', (partySize, expected) => {
  const shop = createBookedShop({ name: 'Yoga', capacity: 4 }, { partySize });

  expect(describeStart(shop, '11:00', 2)).toBe(expected);
});

it('says who does not perform the service', () => {
  const shop = createOpenShop({ name: 'Balayage', staffIds: [] });

  expect(describeStart(shop, '10:00')).toBe("Maya doesn't perform Balayage.");
});
