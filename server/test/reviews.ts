import { MS_PER_MINUTE } from '@dayline/core';
import { signIn } from './accounts';
import { createBooking } from './bookings';
import { readBody } from './client';
import { advanceClock, executeSql } from './test-server';

/** Stores a completed booking with a new `customer`, last week so that its slot stays free. */
export async function createVisit(shop, fields = {}) {
  const customer = await signIn();
  const booking = await createBooking(shop, {
    customerEmail: customer.user.email,
    ...fields,
  });
  await executeSql(
    `update bookings
     set status = 'completed',
       start_at = start_at - interval '168 hours',
       end_at = end_at - interval '168 hours'
     where id = $1`,
    [booking.id],
  );
  return { customer, booking };
}

export function postReview({ customer, booking }, fields = {}) {
  return customer.post(`/customer/bookings/${booking.id}/review`, {
    rating: 5,
    ...fields,
  });
}

/** Creates a review a minute after the previous one. */
export async function createReview(shop, fields = {}) {
  const { customerName = 'Ava Chen', reply, hidden, ...request } = fields;
  advanceClock(MS_PER_MINUTE);
  const visit = await createVisit(shop, { customerName });
  const review = await readBody(postReview(visit, request));
  return editReview(shop, review, { reply, hidden });
}

export function editReview(shop, review, changes) {
  return readBody(shop.owner.patch(`/reviews/${review.id}`, changes));
}
