import { expect, it } from 'vitest';
import { describeStatus } from './describe-status';

const START_AT = '2027-01-09T18:00:00.000Z';
const END_AT = '2027-01-09T19:00:00.000Z';

function describeBooking(status, context = {}) {
  return describeStatus(
    { status, startAt: START_AT, endAt: END_AT, shop: { name: 'Juniper' } },
    { nowMs: Date.parse(START_AT) - 1, email: 'nora@mail.example', ...context },
  );
}

it('names the address that a new confirmation was sent to', () => {
  expect(describeBooking('confirmed', { isNew: true }).message).toBe(
    "It's confirmed. We emailed the details to nora@mail.example.",
  );
});

it.each([{}, { isNew: true }, { isMoved: true }])(
  'says that a request is not confirmed, given %o',
  (context) => {
    expect(describeBooking('pending', context).message).toContain(
      "isn't confirmed yet",
    );
  },
);

it('promises no answer to a request whose start has passed', () => {
  expect(
    describeBooking('pending', { nowMs: Date.parse(START_AT) }).title,
  ).toBe('Not confirmed in time');
});

it('says that a confirmed booking has passed once it ends', () => {
  expect(
    describeBooking('confirmed', { nowMs: Date.parse(END_AT) }).title,
  ).toBe('This booking has passed');
});

it('ignores isMoved once the booking is cancelled', () => {
  expect(describeBooking('cancelled_by_shop', { isMoved: true }).title).toBe(
    'Cancelled by the shop',
  );
});
