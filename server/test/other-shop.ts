import { readBody } from './client';
import { createBooking } from './fixtures/bookings';
import {
  closeConversation,
  createConversation,
  sendMessage,
} from './fixtures/chat';
import { editSettings } from './fixtures/customer-bookings';
import { editProfile } from './fixtures/customers';
import { createRange, setDateHours } from './fixtures/schedules';
import { createDayOff, createWeek, setHours } from './fixtures/shops';
import { joinShop } from './fixtures/team';
import { createSamples } from './route-samples';
import { toInstant } from './time';

/**
 * Creates a second shop with a row in every table, and with a schedule unlike
 * that of `samples`. Their owner is in its team, and their customer has a closed
 * conversation and a blocked profile there.
 */
export async function createOtherShop(samples) {
  const { shop } = await createSamples();
  await joinShop(shop, samples.shop.owner.account);
  await createBooking(shop);

  const { customer } = samples;
  const startAt = toInstant('11:00');
  const conversation = await createConversation({ shop, customer, startAt });
  await sendMessage(customer, conversation);
  await editProfile(shop, conversation.booking.customerProfileId, {
    blocked: true,
  });
  await closeConversation(conversation);

  await createDayOff(shop);
  await setHours(shop, createWeek(14, 18));
  await setDateHours(shop, { ranges: [createRange(15, 16)] });
  await editSettings(shop, { slotStepMin: 5 });
  await readBody(shop.owner.patch('', { name: 'Other Shop' }));
}
