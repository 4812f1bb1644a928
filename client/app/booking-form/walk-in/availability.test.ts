import {
  createTwoPersonShop,
  formatter,
  getPlacementRules,
  normalizeSpaces,
  toTodayInstant,
} from '@/test/placement';
import { describeFreeStaff, getServiceAvailability } from './availability';

function getAvailability(shop, time = '10:42') {
  const service = { ...shop.services[0], staff: shop.staff };
  const rules = getPlacementRules(shop);
  return getServiceAvailability(
    service,
    toTodayInstant(time),
    rules,
    formatter,
  );
}

function getMayaLabel(shop, time?) {
  const { label } = getAvailability(shop, time).staff.find(
    ({ placement }) => placement.staffMember === shop.staff[0],
  );
  return normalizeSpaces(label);
}

it('gives the end of bookings that run back to back, with their buffers', () => {
  const { shop } = createTwoPersonShop({ bufferMin: 15 });
  for (const time of ['10:00', '11:15', '14:00']) {
    shop.addBooking({ startAt: toTodayInstant(time) });
  }

  expect(getMayaLabel(shop)).toBe('Busy until 12:30 PM');
});

it('gives the start of a booking that leaves too little time', () => {
  const { shop } = createTwoPersonShop();
  shop.addBooking({ startAt: toTodayInstant('11:00') });

  expect(getMayaLabel(shop)).toBe('Booked at 11:00 AM');
});

it.each([
  ['11:30', 'Lunch at 12:00 PM'],
  ['12:10', 'Lunch until 12:30 PM'],
])('names the time block in the way at %s', (time, expectedLabel) => {
  const { shop } = createTwoPersonShop();
  shop.addTimeBlock({
    startAt: toTodayInstant('12:00'),
    endAt: toTodayInstant('12:30'),
  });

  expect(getMayaLabel(shop, time)).toBe(expectedLabel);
});

it('preselects a free person before one with a time block', () => {
  const { shop, theo } = createTwoPersonShop();
  shop.addTimeBlock({
    startAt: toTodayInstant('10:00'),
    endAt: toTodayInstant('11:00'),
  });

  const availability = getAvailability(shop);

  expect(availability.defaultStaffId).toBe(theo.id);
  expect(describeFreeStaff(availability)).toBe('Theo is free');
});

it('preselects nobody who has the day off', () => {
  const { shop, theo } = createTwoPersonShop();
  shop.addBooking({ startAt: toTodayInstant('10:00') });
  shop.addDayOff({ staffId: theo.id, startDate: '2027-06-07' });

  expect(getAvailability(shop).defaultStaffId).toBeUndefined();
});
