import { expect, it } from 'vitest';
import { createBooking, createPendingBooking } from '../test/fixtures/bookings';
import { createConversation, sendMessage } from '../test/fixtures/chat';
import { createSamples, readSampleBodies } from '../test/route-samples';
import { executeSql } from '../test/test-server';
import { toInstant } from '../test/time';
import { routes } from '.';

/** Gives the owner a request tomorrow, an unread message, and a booking that conflicts with today's day off. */
async function addColleagueBookings(shop) {
  const { staffId } = shop;
  await createPendingBooking(shop, { staffId });
  const conversation = await createConversation({
    shop,
    startAt: toInstant('09:00'),
  });
  await sendMessage(conversation.customer, conversation);
  const { id } = await createBooking(shop, {
    staffId,
    startAt: toInstant('11:00'),
  });
  await executeSql(
    `update bookings
     set start_at = start_at - interval '24 hours',
       end_at = end_at - interval '24 hours'
     where id = $1`,
    [id],
  );
}

it('shows the staff role the bookings of a colleague in no response', async () => {
  const samples = await createSamples();
  const { token } = samples.member;
  const readRoutes = routes.filter((route) => route.method === 'get');
  const expected = await readSampleBodies(samples, readRoutes, { token });

  await addColleagueBookings(samples.shop);

  expect(await readSampleBodies(samples, readRoutes, { token })).toEqual(
    expected,
  );
});
