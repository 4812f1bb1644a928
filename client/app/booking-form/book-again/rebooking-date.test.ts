import { getRebookingDate } from './rebooking-date';

const MONDAY = '2027-06-07';

it.each([
  ['today', MONDAY, '2027-06-14'],
  ['an earlier Wednesday', '2027-05-05', '2027-06-09'],
  ['an earlier Monday', '2027-05-03', '2027-06-14'],
  ['a later Friday', '2027-06-18', '2027-06-25'],
])('keeps the weekday of a booking of %s', (_, bookingDate, expectedDate) => {
  expect(getRebookingDate(bookingDate, MONDAY)).toBe(expectedDate);
});
