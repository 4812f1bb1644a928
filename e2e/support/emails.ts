import {
  listWeekdays,
  type CreateShopRequest,
  type CustomerBooking,
} from '@dayline/core';
import type { ReceivedEmail } from '@dayline/dev/smtp-inbox';
import { expect } from '@playwright/test';
import { signIn, type Account, type Backend } from './backend';
import { addSamplePhotos } from './photos';
import { createEmptyShop, type ShopAccount } from './shops';

interface RequestScenario {
  owner: ShopAccount;
  customer: Account;
  booking: CustomerBooking;
}

/** Publishes a shop with `profile`, where a customer then requests Tuesday at 11:00. */
export async function createRequestScenario(
  backend: Backend,
  profile: Partial<CreateShopRequest> = {},
  note = 'Going a little shorter this time. I’ll bring a photo.',
): Promise<RequestScenario> {
  const owner = await createEmptyShop(backend, {
    phone: '503 555 0142',
    ...profile,
  });
  const { api, shopId } = owner;
  const service = await api.createService(shopId, {
    name: 'Cut and finish',
    priceMinor: 6500,
    durationMin: 60,
    capacity: 1,
    bufferMin: 0,
    staffIds: (await api.listStaff(shopId)).items.map(({ id }) => id),
  });
  await api.replaceHours(shopId, {
    staffId: null,
    ranges: listWeekdays(0).map((weekday) => ({
      weekday,
      openMin: 540,
      closeMin: 1080,
    })),
  });
  await api.updateBookingSettings(shopId, { confirmMode: 'manual' });
  await addSamplePhotos(owner, [{ kind: 'shop' }]);
  const { slug } = await api.publishShop(shopId);

  const customer = await signIn(backend, 'ava@example.com');
  const booking = await customer.api.createCustomerBooking(
    { slug },
    {
      serviceId: service.id,
      startAt: '2027-01-12T11:00:00-08:00',
      customerName: 'Ava Chen',
      customerPhone: '503 555 0187',
      note,
    },
  );
  return { owner, customer, booking };
}

/** Waits for an email whose subject matches `subjectPattern`, and returns the first. */
export async function waitForEmail(
  { inbox }: Backend,
  subjectPattern: RegExp,
): Promise<ReceivedEmail> {
  await expect
    .poll(() => inbox.emails.map(({ subject }) => subject))
    .toContainEqual(expect.stringMatching(subjectPattern));
  const email = inbox.emails.find(({ subject }) =>
    subjectPattern.test(subject),
  );
  if (!email) throw new Error(`No subject matches ${subjectPattern}`);
  return email;
}

/** Makes the waiting reminders and unread checks due now. */
export async function skipJobDelays({ dependencies }: Backend): Promise<void> {
  await dependencies.pool.query(
    `select graphile_worker.reschedule_jobs(array_agg(id), run_at => now())
     from graphile_worker.jobs`,
  );
}
