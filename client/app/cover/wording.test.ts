import { describeNotifications } from './wording';

const NORA = { id: '1', customerId: 'nora', customerProfileId: 'nora' };
const WALK_IN = { id: '2', customerId: null, customerProfileId: null };

it.each([
  [[NORA, NORA], '1 customer gets an email.'],
  [[WALK_IN], "1 customer has no email and won't be told."],
  [
    [NORA, WALK_IN, { ...WALK_IN, id: '3' }],
    "1 customer gets an email. 2 have no email and won't be told.",
  ],
])('counts each customer once: case %#', (bookings, expectedText) => {
  expect(describeNotifications(bookings)).toBe(expectedText);
});
