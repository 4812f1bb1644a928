import { QueryClient } from '@tanstack/react-query';
import { getShopKey } from '@/services/query-keys';
import { cacheDayBooking } from './day-bookings';

const MONDAY = '2027-06-07';
const TUESDAY = '2027-06-08';
const mondayBooking = createBooking('first', `${MONDAY}T14:00:00.000Z`);
const tuesdayBooking = createBooking('second', `${TUESDAY}T16:00:00.000Z`);

function createBooking(id, startAt) {
  return { id, startAt, shopId: 'shop-id', status: 'confirmed' };
}

/** Returns the cached Monday and Tuesday after `booking` is saved. */
function getDaysAfterSave(booking, date) {
  const queryClient = new QueryClient();
  const keys = [MONDAY, TUESDAY].map((day) =>
    getShopKey('shop-id', 'day-bookings', day),
  );
  queryClient.setQueryData(keys[0], [mondayBooking]);
  queryClient.setQueryData(keys[1], [tuesdayBooking]);
  cacheDayBooking(queryClient, booking, date);
  return keys.map((key) => queryClient.getQueryData(key));
}

it('moves a rescheduled booking to its new day, earliest first', () => {
  const booking = { ...mondayBooking, startAt: `${TUESDAY}T14:00:00.000Z` };

  expect(getDaysAfterSave(booking, TUESDAY)).toEqual([
    [],
    [booking, tuesdayBooking],
  ]);
});

it('keeps a cancelled booking in its day', () => {
  const booking = { ...mondayBooking, status: 'cancelled_by_shop' };

  expect(getDaysAfterSave(booking, MONDAY)).toEqual([
    [booking],
    [tuesdayBooking],
  ]);
});
