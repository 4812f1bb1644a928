import { expect, it } from 'vitest';
import { readBody } from '../test/client';
import { createConversation, sendMessage } from '../test/fixtures/chat';
import { editProfile } from '../test/fixtures/customers';
import { createPhoto } from '../test/fixtures/photos';
import { createReview } from '../test/fixtures/reviews';
import { createTimeBlock, setDateHours } from '../test/fixtures/schedules';
import {
  createDayOff,
  createService,
  createStaffMember,
  createWeek,
  setHours,
} from '../test/fixtures/shops';
import { createSamples, readSampleBodies } from '../test/route-samples';
import { toInstant } from '../test/time';
import { routes } from '.';

/** Adds what only the team may see, none of which takes a slot of the sample requests. */
async function addTeamOnlyData({ shop, idByCollection }) {
  await editProfile(shop, idByCollection.customers, { notes: 'Often late' });
  await createReview(shop, { rating: 1, hidden: true });
  const conversation = await createConversation({
    shop,
    startAt: toInstant('11:00'),
  });
  await sendMessage(shop.owner, conversation);

  const { id: serviceId } = await createService(shop, { active: false });
  await createPhoto(shop, { kind: 'service', targetId: serviceId });

  const { id: staffId } = await createStaffMember(shop);
  await createPhoto(shop, { kind: 'staff', targetId: staffId });
  await setHours(shop, createWeek(10, 11), staffId);
  await setDateHours(shop, { staffId });
  await createDayOff(shop, { staffId });
  await createTimeBlock(shop, { staffId });
  await readBody(shop.owner.patch(`/staff/${staffId}`, { active: false }));
}

it('shows a customer the data of the team or of another customer in no response', async () => {
  const samples = await createSamples();
  const { token } = samples.customer;
  const readRoutes = routes.filter((route) => route.method === 'get');
  const expected = await readSampleBodies(samples, readRoutes, { token });

  await addTeamOnlyData(samples);

  expect(await readSampleBodies(samples, readRoutes, { token })).toEqual(
    expected,
  );
});
