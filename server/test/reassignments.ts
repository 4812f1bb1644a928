import { readBody } from './client';
import { TOMORROW } from './time';

/** Reads the proposal for the owner's bookings of tomorrow, unless `query` says otherwise. */
export function getProposal(shop, query = {}) {
  return readBody(
    shop.owner.get('/reassignments', {
      staffId: shop.staffId,
      from: TOMORROW,
      to: TOMORROW,
      ...query,
    }),
  );
}

/** Gives all of `bookings` to `staffId`. */
export function postReassignment(shop, bookings, staffId) {
  return shop.owner.post('/reassignments', {
    assignments: bookings.map(({ id }) => ({ bookingId: id, staffId })),
  });
}
